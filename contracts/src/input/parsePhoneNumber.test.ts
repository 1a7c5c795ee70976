import { expect, test } from 'vitest';
import { parsePhoneNumber } from './parsePhoneNumber';

test.each([
  '08031234567',
  '803 123 4567',
  '+234 803-123-4567',
  '2348031234567',
  '+234 0803 123 4567',
  '+234 (0) 803 123 4567',
  '002348031234567',
  'tel:+2348031234567',
  '\u202A+234\u00A0803\u2011123\u20114567\u202C',
  '\u200E0803\u200B1234567\n',
])('%j is +2348031234567', (text) => {
  expect(parsePhoneNumber(text)).toEqual({ ok: true, value: '+2348031234567' });
});

test('a new mobile prefix is valid', () => {
  expect(parsePhoneNumber('09131234567')).toEqual({ ok: true, value: '+2349131234567' });
});

test.each([
  [' ', 'phone_empty'],
  ['call me', 'phone_invalid'],
  ['+233 24 123 4567', 'phone_foreign'],
  ['+1 803 123 4567', 'phone_foreign'],
  ['01 271 2005', 'phone_not_mobile'],
  ['0201 271 2005', 'phone_not_mobile'],
  ['0803123456', 'phone_too_short'],
  ['080312345678', 'phone_too_long'],
])('%j is rejected with %s', (text, expectedReason) => {
  expect(parsePhoneNumber(text)).toEqual({ ok: false, reason: expectedReason });
});
