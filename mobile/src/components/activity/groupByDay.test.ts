import { groupByDay } from './groupByDay';

test('a day starts at midnight in Lagos', () => {
  const [noon, midnight, beforeMidnight] = [
    '2027-01-08T11:00:00Z',
    '2027-01-07T23:00:00Z',
    '2027-01-07T22:59:59Z',
  ].map((time) => ({ createdAt: Date.parse(time) }));

  expect(groupByDay([noon, midnight, beforeMidnight])).toEqual([
    '2027-01-08',
    noon,
    midnight,
    '2027-01-07',
    beforeMidnight,
  ]);
});
