import { computeSha256 } from '../auth/hashes';

/**
 * Returns a name-based UUID (version 8). Equal parts give an equal id, so a repeated request finds
 * its document with no query, and cannot create a second one.
 */
export function deriveId(...parts: string[]): string {
  return computeSha256(parts.join(':')).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/,
    '$1-$2-8$3-8$4-$5',
  );
}
