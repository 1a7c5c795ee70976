import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadOwnedDocument } from '../database/loadDocuments';
import { REVOKED_DEVICE_FIELDS } from './deviceRules';
import { listDevices } from './listDevices';

export async function revokeDevice(
  context: WalletContext,
  { deviceId }: OperationInput<'revokeDevice'>,
): Promise<OperationOutput<'revokeDevice'>> {
  const reference = context.database.devices.doc(deviceId);
  await loadOwnedDocument(reference, context.userId);
  await reference.update(REVOKED_DEVICE_FIELDS);
  return listDevices(context);
}
