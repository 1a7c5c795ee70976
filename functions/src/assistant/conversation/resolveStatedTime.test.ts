import { expect, test } from 'vitest';
import { parseMessage } from '../parseMessage';
import { resolveStatedTime } from './resolveStatedTime';

const FRIDAY_NOON = Date.parse('2027-02-05T12:00+01:00');

function resolveText(text) {
  return resolveStatedTime(parseMessage(text).statedTime, FRIDAY_NOON);
}

test.each([
  ['remind me tomorrow', '2027-02-06T09:00'],
  ['remind me tonight', '2027-02-05T20:00'],
  ['remind me at 8am', '2027-02-06T08:00'],
  ['remind me in 30 minutes', '2027-02-05T12:30'],
  ['remind me on Friday', '2027-02-12T09:00'],
  ['remind me on the 31st', '2027-02-28T09:00'],
  ['remind me on 3 January at 4pm', '2028-01-03T16:00'],
  ['remind me on 25/03', '2027-03-25T09:00'],
  ['tuna min gobe ƙarfe takwas da rabi na dare', '2027-02-06T20:30'],
  ['tuna min bayan kwana uku', '2027-02-08T09:00'],
  ["chetara m echi n'elekere ise nke mgbede", '2027-02-06T17:00'],
  ['rán mi létí ní ọ̀túnla ní aago mẹ́wàá àárọ̀', '2027-02-07T10:00'],
])('"%s" is %s in Lagos', (text, expected) => {
  expect(resolveText(text)).toBe(Date.parse(`${expected}+01:00`));
});

test.each(['remind me today at 8am', 'remind me in 900 weeks'])(
  '"%s" has no usable time',
  (text) => {
    expect(resolveText(text)).toBeNull();
  },
);
