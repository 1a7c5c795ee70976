import type { Query, Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { DeviceDocument } from '../database/accessCollections';
import type { Database } from '../database/createDatabase';
import { queryDocuments } from '../database/queryDocuments';
import type { Dependencies } from '../dependencies';

export function getTrustedDevicesQuery(database: Database, userId: string): Query<DeviceDocument> {
  return database.devices.where('userId', '==', userId).where('status', '==', 'trusted');
}

/** Selects the devices of userId that have an unexpired approval request. */
export function getPendingDevicesQuery(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
): Query<DeviceDocument> {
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
  firestoreTransaction?: FirestoreTransaction,
): Promise<DeviceDocument[]> {
  const queries = [
    getTrustedDevicesQuery(dependencies.database, userId),
    getPendingDevicesQuery(dependencies, userId),
  ];
  const results = await Promise.all(
    queries.map((query) => queryDocuments(query, firestoreTransaction)),
  );
  return results.flat();
}
