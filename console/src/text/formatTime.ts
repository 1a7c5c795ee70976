import { DAY_MS, HOUR_MS, MINUTE_MS } from '@aljihu/contracts';

const DATE_TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Africa/Lagos',
  dateStyle: 'medium',
  timeStyle: 'short',
});

/** Formats timestamp in Lagos time, as the user's receipt does. */
export function formatDateTime(timestamp: number): string {
  return DATE_TIME_FORMAT.format(timestamp);
}

export function formatAge(ageMs: number): string {
  if (ageMs >= 2 * DAY_MS) {
    return `${Math.floor(ageMs / DAY_MS)} days ago`;
  }
  if (ageMs >= HOUR_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  return ageMs >= MINUTE_MS ? `${Math.floor(ageMs / MINUTE_MS)} min ago` : 'Just now';
}
