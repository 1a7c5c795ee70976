import { expect, test } from 'vitest';
import { getLagosDay, getLagosDayStart, getLagosMonth } from './lagosCalendar';

test.each([
  ['2027-01-31T22:59:59.999Z', '2027-01-31'],
  ['2027-01-31T23:00:00.000Z', '2027-02-01'],
])('%s is on the Lagos day %s', (instant, expectedDay) => {
  expect(getLagosDay(Date.parse(instant))).toBe(expectedDay);
});

test('a Lagos month starts one hour before the UTC month', () => {
  expect(getLagosMonth(Date.parse('2026-12-31T23:00:00Z'))).toBe('2027-01');
});

test('a Lagos day starts at 23:00 UTC', () => {
  expect(getLagosDayStart('2027-02-01')).toBe(Date.parse('2027-01-31T23:00:00Z'));
});
