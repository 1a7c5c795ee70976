import { deriveUuid } from '@aljihu/contracts';
import { computeSha256 } from '../auth/hashes';

/** Equal parts give an equal id, so a repeated request finds its document with no query. */
export function deriveId(...parts: string[]): string {
  return deriveUuid(parts, computeSha256);
}
