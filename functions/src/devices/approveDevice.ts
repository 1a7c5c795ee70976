import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import type { DeviceDocument } from '../database/accessCollections';
import { loadOwnedDocument } from '../database/loadDocuments';
import { assertDeviceUnrestricted } from './assertDeviceUnrestricted';
import { assertAwaitingApproval, toTrustedDevice } from './deviceRules';
import { listDevices } from './listDevices';
import { loadActiveDevices } from './loadActiveDevices';

const MAX_TRUSTED_DEVICE_COUNT = 10;

function assertBelowDeviceLimit(devices: DeviceDocument[]): void {
  const trustedCount = devices.filter((device) => device.status === 'trusted').length;
  if (trustedCount >= MAX_TRUSTED_DEVICE_COUNT) {
    throw new ApiError('device_limit_reached', `trustedCount ${trustedCount} is the maximum`, {
      maxDeviceCount: MAX_TRUSTED_DEVICE_COUNT,
    });
  }
}

export async function approveDevice(
  context: WalletContext,
  { deviceId }: OperationInput<'approveDevice'>,
): Promise<OperationOutput<'approveDevice'>> {
  const { database, clock, userId } = context;
  assertDeviceUnrestricted(await context.getDevice(), clock.now());

  const reference = database.devices.doc(deviceId);
  await database.firestore.runTransaction(async (firestoreTransaction) => {
    const device = await loadOwnedDocument(reference, userId, firestoreTransaction);
    assertAwaitingApproval(device, clock.now());
    assertBelowDeviceLimit(await loadActiveDevices(context, userId, firestoreTransaction));
    firestoreTransaction.set(reference, toTrustedDevice(device, clock.now()));
  });
  return listDevices(context);
}
