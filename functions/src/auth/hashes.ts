import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the HMAC-SHA256 of value in hexadecimal, for values that are short enough to guess. */
export function computeHmac(hashSecret: string, value: string): string {
  return createHmac('sha256', hashSecret).update(value).digest('hex');
}

export function computeSha256(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

export function isSameHash(firstHash: string, secondHash: string): boolean {
  return timingSafeEqual(Buffer.from(firstHash), Buffer.from(secondHash));
}
