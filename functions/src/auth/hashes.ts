import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the HMAC-SHA256 of value in hexadecimal, for values that are short enough to guess. */
export function computeHmac(hashSecret: string, value: string): string {
  return createHmac('sha256', hashSecret).update(value).digest('hex');
}

export function computeSha256(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** Compares in constant time. */
export function isSameHash(firstHash: string, secondHash: string): boolean {
  const firstBytes = Buffer.from(firstHash);
  const secondBytes = Buffer.from(secondHash);
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
