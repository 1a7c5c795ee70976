import { createHash } from 'node:crypto';

/** Equal parts give an equal id, so a repeated request finds its Transaction with no query. */
export function deriveTransactionId(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}
