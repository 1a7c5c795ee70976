import { HOUR_MS, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import { consumeRateLimit, type RateLimit } from '../api/consumeRateLimit';
import type { AuthContext } from '../api/context';
import { loadPendingCallingDevice } from '../devices/loadCallingDevice';
import { completeRecovery } from './completeRecovery';
import { assertPhraseMatches, loadRecoveryCredential } from './recoveryCredentials';

const ATTEMPT_LIMIT: RateLimit = { name: 'phraseRecovery', maxRequestCount: 5, windowMs: HOUR_MS };

export async function recoverWithPhrase(
  context: AuthContext,
  { deviceId, phrase }: OperationInput<'recoverWithPhrase'>,
): Promise<OperationOutput<'recoverWithPhrase'>> {
  const device = await loadPendingCallingDevice(context, deviceId);
  await consumeRateLimit(context, ATTEMPT_LIMIT, device.userId);
  assertPhraseMatches(await loadRecoveryCredential(context.database, device.userId), phrase);
  return completeRecovery(context, device);
}
