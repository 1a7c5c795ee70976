import { expect, test } from 'vitest';
import { parseAmountField, parseFreeText, parseTokenField } from './parseFields';

test.each([
  [' \n', 'Fill this in'],
  ['a'.repeat(41), 'at most 40 characters. This has 41'],
  ['Card 5060 9902 3456 7897', 'Remove the card number'],
])('the required text %j is refused with its cause', (text, expectedMessage) => {
  expect(parseFreeText(text, { maxLength: 40, isRequired: true })).toEqual({
    ok: false,
    message: expect.stringContaining(expectedMessage),
  });
});

test('a pasted amount is read as kobo', () => {
  expect(parseAmountField('₦1,900.50')).toEqual({ ok: true, value: 190_050 });
});

test.each(['', '0', '12,50'])('the amount "%s" is refused', (text) => {
  expect(parseAmountField(text).ok).toBe(false);
});

test('a token is read without its separators', () => {
  expect(parseTokenField('1234-5678-9012-3456-7890', true)).toEqual({
    ok: true,
    value: '12345678901234567890',
  });
});

test('an empty token is accepted only when it is optional', () => {
  expect([parseTokenField('', false).ok, parseTokenField('', true).ok]).toEqual([true, false]);
});
