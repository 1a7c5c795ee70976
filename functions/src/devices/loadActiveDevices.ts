import type { Query, Transaction } from 'firebase-admin/firestore';
import type { DeviceDocument } from '../database/accessCollections';
import type { Dependencies } from '../dependencies';

/** Selects the devices of userId that have an unexpired approval request. */
export function getPendingDevicesQuery(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
): Query<DeviceDocument, DeviceDocument> {
  return database.devices
    .where('userId', '==', userId)
    .where('status', '==', 'pending')
    .where('approval.expiresAt', '>', clock.now())
    .orderBy('approval.expiresAt', 'desc');
}

/** Returns the trusted devices of userId, and then the pending ones. */
export async function loadActiveDevices(
  dependencies: Dependencies,
  userId: string,
  firestoreTransaction?: Transaction,
): Promise<DeviceDocument[]> {
  const queries = [
    dependencies.database.devices.where('userId', '==', userId).where('status', '==', 'trusted'),
    getPendingDevicesQuery(dependencies, userId),
  ];
  const results = await Promise.all(
    queries.map((query) => firestoreTransaction?.get(query) ?? query.get()),
  );
  return results.flatMap((result) => result.docs.map((snapshot) => snapshot.data()));
}
