import { expect, test } from 'vitest';
import { parseRetryAfterMs } from './parseRetryAfterMs';

const NOW = Date.UTC(2027, 0, 8, 12);

test.each([
  ['0', 0],
  ['120', 120_000],
  ['Fri, 08 Jan 2027 12:00:30 GMT', 30_000],
  ['999999999', 3_600_000],
  ['Fri, 08 Jan 2027 11:00:00 GMT', null],
  ['-5', null],
  ['soon', null],
  [null, null],
])('Retry-After %s gives %s', (header, expectedMs) => {
  expect(parseRetryAfterMs(header, NOW)).toBe(expectedMs);
});
