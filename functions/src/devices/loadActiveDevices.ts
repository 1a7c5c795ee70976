import type { Transaction } from 'firebase-admin/firestore';
import type { DeviceDocument } from '../database/accessCollections';
import type { Dependencies } from '../dependencies';

/** Returns the devices of userId that are trusted or have an unexpired approval request. */
export async function loadActiveDevices(
  { database, clock }: Dependencies,
  userId: string,
  firestoreTransaction?: Transaction,
): Promise<DeviceDocument[]> {
  const userDevices = database.devices.where('userId', '==', userId);
  const queries = [
    userDevices.where('status', '==', 'trusted'),
    userDevices
      .where('status', '==', 'pending')
      .where('approval.expiresAt', '>', clock.now())
      .orderBy('approval.expiresAt', 'desc'),
  ];
  const results = await Promise.all(
    queries.map((query) => firestoreTransaction?.get(query) ?? query.get()),
  );
  return results.flatMap((result) => result.docs.map((snapshot) => snapshot.data()));
}
