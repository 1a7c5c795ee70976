import { ApiError, DAY_MS, MINUTE_MS } from '@aljihu/contracts';
import type { DeviceApproval, DeviceDocument } from '../database/accessCollections';

export const APPROVAL_REQUEST_LIFETIME_MS = 30 * MINUTE_MS;
/** How long an approved device can collect its token without another sign-in code. */
export const TOKEN_COLLECTION_PERIOD_MS = 7 * DAY_MS;

export const REVOKED_DEVICE_FIELDS = { status: 'revoked', pushToken: null } as const;

export type PendingDevice = DeviceDocument & { status: 'pending'; approval: DeviceApproval };

export function isAwaitingApproval(device: DeviceDocument, now: number): device is PendingDevice {
  return device.status === 'pending' && device.approval !== null && now < device.approval.expiresAt;
}

export function assertAwaitingApproval(
  device: DeviceDocument,
  now: number,
): asserts device is PendingDevice {
  if (!isAwaitingApproval(device, now)) {
    throw new ApiError(
      'approval_not_pending',
      `deviceId ${device.id} with status ${device.status} has no unexpired approval request`,
    );
  }
}

/** The app answers `device_revoked` by replacing its key. */
export function assertDeviceNotRevoked(device: DeviceDocument | undefined): void {
  if (device?.status === 'revoked') {
    throw new ApiError('device_revoked', `deviceId ${device.id} is revoked`);
  }
}

export function toTrustedDevice(device: PendingDevice, now: number): DeviceDocument {
  return {
    ...device,
    status: 'trusted',
    approval: { ...device.approval, expiresAt: now + TOKEN_COLLECTION_PERIOD_MS },
  };
}
