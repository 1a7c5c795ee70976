import { ApiError } from '@aljihu/contracts';
import type { DeviceDocument } from '../database/accessCollections';

/** Returns restrictedUntil while the restriction applies, and null afterwards. */
export function getRestrictionEnd(device: DeviceDocument, now: number): number | null {
  const { restrictedUntil } = device;
  return restrictedUntil !== null && now < restrictedUntil ? restrictedUntil : null;
}

export function assertDeviceUnrestricted(device: DeviceDocument, now: number): void {
  const restrictionEndsAt = getRestrictionEnd(device, now);
  if (restrictionEndsAt !== null) {
    throw new ApiError(
      'device_restricted',
      `now ${now} is before restrictedUntil ${restrictionEndsAt} of device ${device.id}`,
      { restrictionEndsAt },
    );
  }
}
