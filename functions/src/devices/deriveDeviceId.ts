import { deriveId } from '../database/deriveId';

/** One key has a separate Device in each account. */
export function deriveDeviceId(phone: string, publicKey: string): string {
  return deriveId(phone, publicKey);
}
