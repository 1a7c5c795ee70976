import { HOUR_MS } from './durations';

/** Lagos is UTC+1 all year, so no time zone database is needed. */
export const LAGOS_UTC_OFFSET_MS = HOUR_MS;

/** Returns the Lagos calendar day of timestamp as `YYYY-MM-DD`. */
export function getLagosDay(timestamp: number): string {
  return new Date(timestamp + LAGOS_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the Lagos calendar month of timestamp as `YYYY-MM`. */
export function getLagosMonth(timestamp: number): string {
  return getLagosDay(timestamp).slice(0, 7);
}

/** Returns the timestamp of 00:00 in Lagos on day (`YYYY-MM-DD`). */
export function getLagosDayStart(day: string): number {
  return Date.parse(`${day}T00:00:00Z`) - LAGOS_UTC_OFFSET_MS;
}
