import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadOwnedDocument } from '../database/loadDocuments';
import { assertAwaitingApproval, REVOKED_DEVICE_FIELDS } from './deviceRules';
import { listDevices } from './listDevices';

/** It needs no signature, so it applies to a pending device only. */
export async function rejectDevice(
  context: WalletContext,
  { deviceId }: OperationInput<'rejectDevice'>,
): Promise<OperationOutput<'rejectDevice'>> {
  const { database, clock, userId } = context;
  const reference = database.devices.doc(deviceId);
  await database.firestore.runTransaction(async (firestoreTransaction) => {
    const device = await loadOwnedDocument(reference, userId, firestoreTransaction);
    assertAwaitingApproval(device, clock.now());
    firestoreTransaction.update(reference, REVOKED_DEVICE_FIELDS);
  });
  return listDevices(context);
}
