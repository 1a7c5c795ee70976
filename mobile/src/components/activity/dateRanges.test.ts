import { getPresetRange } from './dateRanges';

const NEW_YEAR_IN_LAGOS = Date.parse('2026-12-31T23:30:00Z');

test.each([
  ['last7Days', '2026-12-26', '2027-01-01'],
  ['thisMonth', '2027-01-01', null],
  ['lastMonth', '2026-12-01', '2026-12-31'],
])('%s is from %s to %s', (preset, fromDay, toDay) => {
  expect(getPresetRange(preset, NEW_YEAR_IN_LAGOS)).toEqual({ fromDay, toDay });
});
