import type { WriteBatch } from 'firebase-admin/firestore';
import type { DeviceDocument } from '../database/accessCollections';
import type { Dependencies } from '../dependencies';
import { getOneTimeCodeReference } from './oneTimeCodes';

/**
 * Ends the sign-in code and the approval of a device that has proved receipt of its token, so that
 * neither can mint another.
 */
export function consumeSignInGrants(
  { database, clock }: Dependencies,
  batch: WriteBatch,
  { id: deviceId, approval }: DeviceDocument,
): void {
  batch.delete(getOneTimeCodeReference(database, { purpose: 'signIn', deviceId }));
  if (approval) {
    const expiresAt = Math.min(approval.expiresAt, clock.now());
    batch.update(database.devices.doc(deviceId), { approval: { ...approval, expiresAt } });
  }
}
