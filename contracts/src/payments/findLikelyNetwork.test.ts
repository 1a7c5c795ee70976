import { expect, test } from 'vitest';
import { findLikelyNetwork } from './findLikelyNetwork';

test.each([
  ['+2348031234567', 'mtn'],
  ['+2347025123456', 'mtn'],
  ['+2349121234567', 'airtel'],
  ['+2348051234567', 'glo'],
  ['+2349091234567', '9mobile'],
  ['+2347021123456', null],
])('%s preselects %s', (phoneNumber, expected) => {
  expect(findLikelyNetwork(phoneNumber)).toBe(expected);
});
