import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { AuthContext } from '../api/context';
import { verifyOneTimeCode } from '../auth/oneTimeCodes';
import { loadPendingCallingDevice } from '../devices/loadCallingDevice';
import { completeRecovery } from './completeRecovery';
import { assertContactUnchanged } from './contactCodes';
import { loadRecoveryCredential } from './recoveryCredentials';

export async function recoverWithContact(
  context: AuthContext,
  { deviceId, code }: OperationInput<'recoverWithContact'>,
): Promise<OperationOutput<'recoverWithContact'>> {
  const device = await loadPendingCallingDevice(context, deviceId);
  const verifiedCode = await verifyOneTimeCode(context, { purpose: 'recovery', deviceId }, code);
  const credential = await loadRecoveryCredential(context.database, device.userId);
  assertContactUnchanged(credential, verifiedCode);
  return completeRecovery(context, device);
}
