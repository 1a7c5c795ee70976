import { expect, test } from 'vitest';
import { containsCardNumber } from './containsCardNumber';

test.each([
  '4111111111111111',
  'my card is 4111 1111 1111 1111, thanks',
  '5555-5555-5555-4444 12/29 123',
  '5000 4111111111111111',
  '4111\u00A01111\u200B 1111 1111',
  '5060 6666 6666 6666 666',
])('%j contains a card number', (text) => {
  expect(containsCardNumber(text)).toBe(true);
});

test.each([
  ['an account number and an amount', '4111111111 111111'],
  ['a phone number', '+234 803 123 4567'],
  ['a meter number', '4222222222222'],
  ['a power token', '4111 1111 1111 1111 0000'],
  ['a failed checksum', '4111 1111 1111 1112'],
])('%s is not a card number', (_description, text) => {
  expect(containsCardNumber(text)).toBe(false);
});
