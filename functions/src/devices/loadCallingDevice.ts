import { ApiError } from '@aljihu/contracts';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { AuthContext } from '../api/context';
import type { DeviceDocument } from '../database/accessCollections';
import { loadDocument } from '../database/loadDocuments';
import { assertAwaitingApproval, type PendingDevice } from './deviceRules';

/** Throws `not_found` unless the key that signed the call is the key of deviceId. */
export async function loadCallingDevice(
  { database, publicKey }: AuthContext,
  deviceId: string,
  firestoreTransaction?: FirestoreTransaction,
): Promise<DeviceDocument> {
  const device = await loadDocument(database.devices.doc(deviceId), firestoreTransaction);
  if (device?.publicKey !== publicKey) {
    throw new ApiError('not_found', `the signing key has no Device with deviceId ${deviceId}`);
  }
  return device;
}

export async function loadPendingCallingDevice(
  context: AuthContext,
  deviceId: string,
  firestoreTransaction?: FirestoreTransaction,
): Promise<PendingDevice> {
  const device = await loadCallingDevice(context, deviceId, firestoreTransaction);
  assertAwaitingApproval(device, context.clock.now());
  return device;
}
