import { DAY_MS, HOUR_MS, MINUTE_MS } from '@aljihu/contracts';
import { expect, test } from 'vitest';
import { formatAge, formatDateTime } from './formatTime';

test('a time is shown on its Lagos day', () => {
  expect(formatDateTime(Date.parse('2027-01-11T23:30:00Z'))).toBe('12 Jan 2027, 00:30');
});

test.each([
  [-MINUTE_MS, 'Just now'],
  [59 * MINUTE_MS, '59 min ago'],
  [47 * HOUR_MS, '47 h ago'],
  [2 * DAY_MS, '2 days ago'],
])('an age of %i ms is "%s"', (ageMs, expectedText) => {
  expect(formatAge(ageMs)).toBe(expectedText);
});
