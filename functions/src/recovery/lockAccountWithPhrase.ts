import { HOUR_MS, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import { consumeRateLimit, type RateLimit } from '../api/consumeRateLimit';
import type { AuthContext } from '../api/context';
import { computeHmac } from '../auth/hashes';
import { lockAccount } from './lockAccount';
import { assertPhraseMatches, findRecoveryCredentialByPhone } from './recoveryCredentials';

// There is no limit per phone number, because a thief could exhaust it to block the owner's lock.
const KEY_LIMIT: RateLimit = { name: 'phraseLockPerKey', maxRequestCount: 5, windowMs: HOUR_MS };
const IP_LIMIT: RateLimit = { name: 'phraseLockPerIp', maxRequestCount: 200, windowMs: HOUR_MS };

export async function lockAccountWithPhrase(
  context: AuthContext,
  { phone, phrase }: OperationInput<'lockAccountWithPhrase'>,
): Promise<OperationOutput<'lockAccountWithPhrase'>> {
  await consumeRateLimit(context, KEY_LIMIT, context.publicKey);
  await consumeRateLimit(context, IP_LIMIT, computeHmac(context.hashSecret, context.ipAddress));

  const credential = await findRecoveryCredentialByPhone(context.database, phone);
  assertPhraseMatches(credential, phrase);
  await lockAccount(context, credential.userId);
  return {};
}
