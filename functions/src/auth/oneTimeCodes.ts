import { randomInt } from 'node:crypto';
import { ApiError, MINUTE_MS, ONE_TIME_CODE_LENGTH } from '@aljihu/contracts';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { OneTimeCodeDocument } from '../database/accessCollections';
import type { Database } from '../database/createDatabase';
import type { Dependencies } from '../dependencies';
import { computeHmac, isSameHash } from './hashes';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_FAILED_ATTEMPT_COUNT = 5;

/** deviceId derives from a phone number and a device key, so a code is bound to both. */
interface CodeScope {
  purpose: 'signIn' | 'recovery' | 'accountLock';
  deviceId: string;
}

export function getOneTimeCodeReference(
  database: Database,
  { purpose, deviceId }: CodeScope,
): DocumentReference<OneTimeCodeDocument, OneTimeCodeDocument> {
  return database.oneTimeCodes.doc(`${deviceId}_${purpose}`);
}

/** Returns a new code, which replaces the previous one of scope. */
export async function issueOneTimeCode(
  { database, clock, hashSecret }: Dependencies,
  scope: CodeScope,
): Promise<string> {
  const reference = getOneTimeCodeReference(database, scope);
  const code = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
  const issuedAt = clock.now();
  const expiresAt = issuedAt + CODE_LIFETIME_MS;

  await reference.set({
    codeHash: computeHmac(hashSecret, `${reference.id}:${code}`),
    failedAttemptCount: 0,
    issuedAt,
    expiresAt,
    deleteAt: new Date(expiresAt),
  });
  return code;
}

/**
 * Throws `code_invalid` unless code is the current one of scope. A correct code is not deleted
 * here, because the device must be able to retry after a lost response: see consumeSignInGrants.
 */
export async function verifyOneTimeCode(
  { database, clock, hashSecret }: Dependencies,
  scope: CodeScope,
  code: string,
): Promise<OneTimeCodeDocument> {
  const reference = getOneTimeCodeReference(database, scope);

  // The callback returns null instead of throwing, which would roll back failedAttemptCount.
  const verifiedCode = await database.firestore.runTransaction(async (firestoreTransaction) => {
    const storedCode = (await firestoreTransaction.get(reference)).data();
    if (
      !storedCode ||
      clock.now() >= storedCode.expiresAt ||
      storedCode.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT
    ) {
      return null;
    }
    if (isSameHash(storedCode.codeHash, computeHmac(hashSecret, `${reference.id}:${code}`))) {
      return storedCode;
    }
    firestoreTransaction.update(reference, {
      failedAttemptCount: storedCode.failedAttemptCount + 1,
    });
    return null;
  });

  if (!verifiedCode) {
    throw new ApiError('code_invalid', `code ${reference.id} is wrong, expired or out of attempts`);
  }
  return verifiedCode;
}
