import { DAY_MS, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import { consumeRateLimit, type RateLimit } from '../api/consumeRateLimit';
import type { AuthContext } from '../api/context';
import { toPendingSignIn } from '../auth/signInStates';
import { loadUser } from '../profile/loadUser';
import { openDeviceCase } from '../support/openCase';
import { loadPendingCallingDevice } from './loadCallingDevice';

const ESCALATION_LIMIT: RateLimit = { name: 'escalation', maxRequestCount: 3, windowMs: DAY_MS };
/** The largest timestamp. An escalated request does not expire while it waits for an agent. */
const NO_EXPIRY = 9_999_999_999_999;

export async function escalateDeviceApproval(
  context: AuthContext,
  { deviceId, reason }: OperationInput<'escalateDeviceApproval'>,
): Promise<OperationOutput<'escalateDeviceApproval'>> {
  const { database } = context;
  const device = await loadPendingCallingDevice(context, deviceId);
  const user = await loadUser(database, device.userId);
  if (device.approval.caseId !== null) {
    return toPendingSignIn(user, device);
  }
  await consumeRateLimit(context, ESCALATION_LIMIT, user.id);

  return database.firestore.runTransaction(async (firestoreTransaction) => {
    const currentDevice = await loadPendingCallingDevice(context, deviceId, firestoreTransaction);
    const caseId = await openDeviceCase(context, firestoreTransaction, {
      key: `${deviceId}_${currentDevice.approval.requestCode}`,
      userId: user.id,
      deviceId,
      description: reason,
    });
    const approval = { ...currentDevice.approval, caseId, expiresAt: NO_EXPIRY };
    firestoreTransaction.update(database.devices.doc(deviceId), { approval });
    return toPendingSignIn(user, { ...currentDevice, approval });
  });
}
