import { randomInt } from 'node:crypto';

// It omits 0, O, 1, I and L, which people confuse when they read a code aloud or copy it.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function generateReadableCode(length: number): string {
  return Array.from({ length }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}
