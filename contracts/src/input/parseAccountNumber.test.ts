import { expect, test } from 'vitest';
import { parseAccountNumber, suggestAccountNumber } from './parseAccountNumber';

test.each(['0000014579', '000 001 4579', '000-001-4579', '*0000014579*', '\u200E0000014579\n'])(
  '%j is 0000014579',
  (text) => {
    expect(parseAccountNumber(text)).toEqual({ ok: true, value: '0000014579' });
  },
);

test.each([
  ['', 'account_empty'],
  ['000001457', 'account_too_short'],
  ['00000145790', 'account_too_long'],
  ['00000l4579', 'account_invalid'],
  ['08012345678', 'account_is_phone_number'],
  ['+2348012345678', 'account_is_phone_number'],
])('%j is rejected with %s', (text, expectedReason) => {
  expect(parseAccountNumber(text)).toEqual({ ok: false, reason: expectedReason });
});

test('the account suggested for a phone number drops its leading zero', () => {
  expect(suggestAccountNumber('08012345678')).toBe('8012345678');
});
