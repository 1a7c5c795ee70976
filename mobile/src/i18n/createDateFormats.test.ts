import { createDateFormats } from './createDateFormats';

const FRIDAY_AFTERNOON = Date.parse('2027-01-08T13:05:00Z');

afterEach(() => jest.useRealTimers());

test.each([
  ['en', '8 Jan 2027, 2:05 PM'],
  ['ha', '8 Jan 2027, 14:05'],
  ['ig', '8 Jen 2027, 14:05'],
  ['yo', '8 Ṣẹ́rẹ́ 2027, 14:05'],
])('a time in %s is %s', (language, expectedText) => {
  expect(createDateFormats(language).formatDateTime(FRIDAY_AFTERNOON)).toBe(expectedText);
});

test.each([
  ['2027-01-07T23:00:00Z', 'Yau'],
  ['2027-01-07T22:59:59Z', 'Jiya'],
  ['2027-01-06T12:00:00Z', 'Laraba, 6 Jan 2027'],
])('the Lagos day of %s is named %s', (time, expectedText) => {
  jest.useFakeTimers({ now: FRIDAY_AFTERNOON });

  expect(createDateFormats('ha').formatDay(Date.parse(time))).toBe(expectedText);
});

test('weekday 0 is Sunday', () => {
  expect(createDateFormats('en').formatWeekday(0)).toBe('Sunday');
});
