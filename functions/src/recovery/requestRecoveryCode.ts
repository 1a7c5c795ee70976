import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import type { AuthContext } from '../api/context';
import { consumeSmsQuota } from '../auth/smsQuota';
import { loadPendingCallingDevice } from '../devices/loadCallingDevice';
import { sendContactCode } from './contactCodes';
import { loadRecoveryCredential } from './recoveryCredentials';

export async function requestRecoveryCode(
  context: AuthContext,
  { deviceId }: OperationInput<'requestRecoveryCode'>,
): Promise<OperationOutput<'requestRecoveryCode'>> {
  const { userId } = await loadPendingCallingDevice(context, deviceId);
  const credential = await loadRecoveryCredential(context.database, userId);
  if (credential?.method !== 'contact') {
    throw new ApiError('recovery_method_unavailable', `userId ${userId} has no trusted contact`);
  }

  await consumeSmsQuota(context, `recovery:${userId}`);
  await sendContactCode(context, 'recovery', credential);
  return { contactLast4: credential.contactPhone.slice(-4) };
}
