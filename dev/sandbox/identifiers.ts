import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { SANDBOX_SECRET_KEY } from './credentials';

export function createId(prefix: string): string {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}

/** Returns the same id for the same value, also after a restart. */
export function deriveId(prefix: string, value: string): string {
  const digest = createHmac('sha256', SANDBOX_SECRET_KEY).update(value).digest('hex');
  return `${prefix}_${digest.slice(0, 24)}`;
}

export function createRandomDigits(digitCount: number): string {
  return Array.from({ length: digitCount }, () => randomInt(10)).join('');
}
