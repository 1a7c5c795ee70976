import { HOUR_MS } from '@aljihu/contracts';

/** An erroneous header must not postpone the polls of a pending payment indefinitely. */
const MAX_RETRY_AFTER_MS = HOUR_MS;

/** Parses both forms of Retry-After: a number of seconds, and an HTTP date. */
export function parseRetryAfterMs(header: string | null, now: number): number | null {
  if (header === null) return null;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return delayMs >= 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : null;
}
