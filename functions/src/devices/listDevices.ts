import type { Device, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import type { DeviceDocument } from '../database/accessCollections';
import { getRestrictionEnd } from './assertDeviceUnrestricted';
import { loadActiveDevices } from './loadActiveDevices';

const MAX_LISTED_DEVICE_COUNT = 50;

function toDevice({ clock, deviceId }: WalletContext, device: DeviceDocument): Device {
  const isPending = device.status === 'pending';
  return {
    ...device,
    status: isPending ? 'pending' : 'trusted',
    isCurrent: device.id === deviceId,
    restrictedUntil: getRestrictionEnd(device, clock.now()),
    approval: isPending ? device.approval : null,
  };
}

/** Lists the calling device first, then the others from the most recently seen. */
export async function listDevices(context: WalletContext): Promise<OperationOutput<'listDevices'>> {
  const activeDevices = await loadActiveDevices(context, context.userId);
  const devices = activeDevices
    .slice(0, MAX_LISTED_DEVICE_COUNT)
    .map((device) => toDevice(context, device))
    .sort(
      (first, second) =>
        Number(second.isCurrent) - Number(first.isCurrent) || second.lastSeenAt - first.lastSeenAt,
    );
  return { devices };
}
