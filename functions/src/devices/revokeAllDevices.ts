import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { REVOKED_DEVICE_FIELDS } from './deviceRules';
import { loadActiveDevices } from './loadActiveDevices';

/** Reads and then writes in firestoreTransaction, so the caller's reads must precede it. */
export async function revokeAllDevices(
  dependencies: Dependencies,
  firestoreTransaction: FirestoreTransaction,
  { userId, exceptDeviceId }: { userId: string; exceptDeviceId?: string },
): Promise<void> {
  const devices = await loadActiveDevices(dependencies, userId, firestoreTransaction);
  for (const { id } of devices.filter((device) => device.id !== exceptDeviceId)) {
    firestoreTransaction.update(dependencies.database.devices.doc(id), REVOKED_DEVICE_FIELDS);
  }
}
