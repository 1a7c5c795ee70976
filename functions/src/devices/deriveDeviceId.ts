import { computeSha256 } from '../auth/hashes';

/**
 * Returns a name-based UUID (version 8), so that a signed-out call finds its Device without a
 * query. One key gets a separate Device in each account.
 */
export function deriveDeviceId(phone: string, publicKey: string): string {
  return computeSha256(`${phone}:${publicKey}`).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/,
    '$1-$2-8$3-8$4-$5',
  );
}
