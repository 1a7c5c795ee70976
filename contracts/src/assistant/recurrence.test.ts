import { expect, test } from 'vitest';
import { CRON_PATTERN, listOccurrences, parseRecurrence } from './recurrence';

function parseLagosTime(text) {
  return Date.parse(`${text}+01:00`);
}

test.each([
  ['30 7 * * *', '2027-01-08T07:30', ['2027-01-09T07:30', '2027-01-10T07:30']],
  ['30 0 * * *', '2027-01-08T00:10', ['2027-01-08T00:30']],
  ['0 18 * * 5', '2027-01-08T12:00', ['2027-01-08T18:00', '2027-01-15T18:00']],
  ['0 9 * * 0,3', '2027-01-08T12:00', ['2027-01-10T09:00', '2027-01-13T09:00']],
  ['0 9 * * 1-5', '2027-01-08T12:00', ['2027-01-11T09:00', '2027-01-12T09:00']],
  ['0 9 31 * *', '2027-02-01T00:00', ['2027-02-28T09:00', '2027-03-31T09:00', '2027-04-30T09:00']],
  ['0 9 30 * *', '2028-01-30T10:00', ['2028-02-29T09:00', '2028-03-30T09:00', '2028-04-30T09:00']],
])('"%s" after %s occurs at %j', (cronExpression, now, expected) => {
  const occurrences = listOccurrences(
    parseRecurrence(cronExpression),
    parseLagosTime(now),
    expected.length,
  );

  expect(occurrences).toEqual(expected.map(parseLagosTime));
});

test.each([
  '* * * * *',
  '60 9 * * *',
  '0 24 * * *',
  '0 9 32 * *',
  '0 9 0 * *',
  '0 9 1 * 1',
  '0 9 * * 7',
])('"%s" is not a supported schedule', (cronExpression) => {
  expect(cronExpression).not.toMatch(CRON_PATTERN);
});
