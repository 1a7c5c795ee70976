import { ApiError } from '@aljihu/contracts';
import { computeSha256, isSameHash } from '../auth/hashes';
import type { RecoveryCredentialDocument } from '../database/accessCollections';
import type { Database } from '../database/createDatabase';

/**
 * A phrase holds 128 random bits, so a salted hash cannot be reversed. The hash omits the server
 * secret, so that rotating the secret does not invalidate every phrase.
 */
export function hashRecoveryPhrase(userId: string, phrase: string): string {
  return computeSha256(`${userId}:${phrase}`);
}

/** A missing account and another method give the same error as a wrong phrase. */
export function assertPhraseMatches(
  credential: RecoveryCredentialDocument | undefined,
  phrase: string,
): asserts credential is RecoveryCredentialDocument {
  if (
    credential?.method !== 'phrase' ||
    !isSameHash(credential.phraseHash, hashRecoveryPhrase(credential.userId, phrase))
  ) {
    throw new ApiError('recovery_phrase_incorrect', 'phrase does not match phraseHash');
  }
}

export async function loadRecoveryCredential(
  database: Database,
  userId: string,
): Promise<RecoveryCredentialDocument | undefined> {
  return (await database.recoveryCredentials.doc(userId).get()).data();
}

export async function findRecoveryCredentialByPhone(
  database: Database,
  phone: string,
): Promise<RecoveryCredentialDocument | undefined> {
  const account = (await database.phoneNumbers.doc(phone).get()).data();
  return account && loadRecoveryCredential(database, account.userId);
}
