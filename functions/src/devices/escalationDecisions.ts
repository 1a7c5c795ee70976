import { DAY_MS } from '@aljihu/contracts';
import type { Transaction } from 'firebase-admin/firestore';
import type { DeviceDocument } from '../database/accessCollections';
import { requireDocument } from '../database/loadDocuments';
import type { Dependencies } from '../dependencies';
import { loadUser } from '../profile/loadUser';
import {
  assertAwaitingApproval,
  REVOKED_DEVICE_FIELDS,
  TOKEN_COLLECTION_PERIOD_MS,
  type PendingDevice,
} from './deviceRules';
import { sendSecurityAlert } from './sendSecurityAlert';
import { trustRecoveredDevice } from './trustRecoveredDevice';

// A swapped SIM also receives sign-in codes, so the owner gets time to reject the approval.
const SUPPORT_APPROVAL_DELAY_MS = DAY_MS;

async function loadPendingDevice(
  { database, clock }: Dependencies,
  firestoreTransaction: Transaction,
  deviceId: string,
): Promise<PendingDevice> {
  const snapshot = await firestoreTransaction.get(database.devices.doc(deviceId));
  const device = requireDocument(snapshot.data(), snapshot.ref.path);
  assertAwaitingApproval(device, clock.now());
  return device;
}

/**
 * Reads and then writes in firestoreTransaction. After the commit, pass the returned Device to
 * notifySupportApproval.
 */
export async function approveEscalatedDevice(
  dependencies: Dependencies,
  firestoreTransaction: Transaction,
  deviceId: string,
): Promise<DeviceDocument> {
  const { database, clock } = dependencies;
  const device = await loadPendingDevice(dependencies, firestoreTransaction, deviceId);
  const user = await loadUser(database, device.userId, firestoreTransaction);

  // An account with no recovery method has never held money.
  if (user.recoveryMethod === 'none') {
    return trustRecoveredDevice(dependencies, firestoreTransaction, device);
  }

  const supportApprovalEffectiveAt = clock.now() + SUPPORT_APPROVAL_DELAY_MS;
  const expiresAt = supportApprovalEffectiveAt + TOKEN_COLLECTION_PERIOD_MS;
  const approval = { ...device.approval, supportApprovalEffectiveAt, expiresAt };
  firestoreTransaction.update(database.devices.doc(deviceId), { approval });
  return { ...device, approval };
}

export async function notifySupportApproval(
  dependencies: Dependencies,
  device: DeviceDocument,
): Promise<void> {
  if (device.status === 'pending') {
    await sendSecurityAlert(dependencies, 'supportApproved', device);
  }
}

/** Reads and then writes in firestoreTransaction. */
export async function rejectEscalatedDevice(
  dependencies: Dependencies,
  firestoreTransaction: Transaction,
  deviceId: string,
): Promise<void> {
  await loadPendingDevice(dependencies, firestoreTransaction, deviceId);
  firestoreTransaction.update(dependencies.database.devices.doc(deviceId), REVOKED_DEVICE_FIELDS);
}
