import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { AuthContext } from '../api/context';
import { createTrustedSignIn, toPendingSignIn } from '../auth/signInStates';
import type { DeviceDocument } from '../database/accessCollections';
import { loadUser } from '../profile/loadUser';
import { isAwaitingApproval, type PendingDevice } from './deviceRules';
import { loadCallingDevice } from './loadCallingDevice';
import { trustRecoveredDevice } from './trustRecoveredDevice';

function isSupportApprovalDue(device: DeviceDocument, now: number): device is PendingDevice {
  const effectiveAt = device.approval?.supportApprovalEffectiveAt ?? Infinity;
  return isAwaitingApproval(device, now) && now >= effectiveAt;
}

function applySupportApproval(context: AuthContext, deviceId: string): Promise<DeviceDocument> {
  return context.database.firestore.runTransaction(async (firestoreTransaction) => {
    const device = await loadCallingDevice(context, deviceId, firestoreTransaction);
    return isSupportApprovalDue(device, context.clock.now())
      ? trustRecoveredDevice(context, firestoreTransaction, device)
      : device;
  });
}

/** The pending device polls this. A support approval takes effect on the first poll after its wait. */
export async function getApprovalStatus(
  context: AuthContext,
  { deviceId }: OperationInput<'getApprovalStatus'>,
): Promise<OperationOutput<'getApprovalStatus'>> {
  const now = context.clock.now();
  const storedDevice = await loadCallingDevice(context, deviceId);
  const device = isSupportApprovalDue(storedDevice, now)
    ? await applySupportApproval(context, deviceId)
    : storedDevice;

  if (device.status === 'revoked') {
    return { status: 'rejected' };
  }
  const user = await loadUser(context.database, device.userId);
  if (isAwaitingApproval(device, now)) {
    return toPendingSignIn(user, device);
  }
  if (device.status === 'trusted' && device.approval && now < device.approval.expiresAt) {
    return createTrustedSignIn(context.auth, user, deviceId);
  }
  return { status: 'expired' };
}
