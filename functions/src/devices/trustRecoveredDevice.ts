import { DAY_MS } from '@aljihu/contracts';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { DeviceDocument } from '../database/accessCollections';
import type { Dependencies } from '../dependencies';
import { toTrustedDevice, type PendingDevice } from './deviceRules';
import { revokeAllDevices } from './revokeAllDevices';

const RESTRICTION_DURATION_MS = DAY_MS;

/**
 * Makes device the account's only device, with a restriction. It reads and then writes in
 * firestoreTransaction, so the caller's reads must precede it.
 */
export async function trustRecoveredDevice(
  dependencies: Dependencies,
  firestoreTransaction: FirestoreTransaction,
  device: PendingDevice,
): Promise<DeviceDocument> {
  const { database, clock } = dependencies;
  const { id: deviceId, userId } = device;
  const now = clock.now();
  const trustedDevice = {
    ...toTrustedDevice(device, now),
    restrictedUntil: now + RESTRICTION_DURATION_MS,
  };

  await revokeAllDevices(dependencies, firestoreTransaction, { userId, exceptDeviceId: deviceId });
  firestoreTransaction.set(database.devices.doc(deviceId), trustedDevice);
  firestoreTransaction.update(database.users.doc(userId), { lockedAt: null });
  return trustedDevice;
}
