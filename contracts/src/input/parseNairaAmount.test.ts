import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatNaira } from './formatNaira';
import { parseNairaAmount } from './parseNairaAmount';

test.each([
  '2000',
  '2,000',
  '₦2,000.00',
  'N2000',
  '#2000',
  'NGN 2 000',
  '2k',
  '2 K',
  '2000 naira',
  '=N=2,000',
  '2, 000',
  '2000.',
  '\u202A₦\u00A02,000\u202C',
  '２０００',
])('%j is ₦2,000', (text) => {
  expect(parseNairaAmount(text)).toEqual({ ok: true, value: 200_000 });
});

test.each([
  ['1024.35', 102_435],
  ['49.99', 4_999],
  ['.5', 50],
  ['1.5k', 150_000],
  ['1.25k', 125_000],
  ['12.5k', 1_250_000],
  ['1.2m', 120_000_000],
  ['1,234,567.8', 123_456_780],
])('%j is %d kobo', (text, expectedKobo) => {
  expect(parseNairaAmount(text)).toEqual({ ok: true, value: expectedKobo });
});

test.each([
  ['', 'amount_empty'],
  ['₦', 'amount_empty'],
  ['-50', 'amount_negative'],
  ['-₦50.00', 'amount_negative'],
  ['1e3', 'amount_invalid'],
  ['.', 'amount_invalid'],
  ['0x10', 'amount_invalid'],
  ['100.000', 'amount_ambiguous_separator'],
  ['12,50', 'amount_ambiguous_separator'],
  ['1.000,50', 'amount_ambiguous_separator'],
  ['20 50', 'amount_ambiguous_separator'],
  ['N500.50k', 'amount_ambiguous_separator'],
  ['1024.355', 'amount_too_precise'],
  ['90071992547409.92', 'amount_too_large'],
])('%j is rejected with %s', (text, expectedReason) => {
  expect(parseNairaAmount(text)).toEqual({ ok: false, reason: expectedReason });
});

test('every formatted amount parses to the same kobo', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (amountKobo) => {
      expect(parseNairaAmount(formatNaira(amountKobo))).toEqual({ ok: true, value: amountKobo });
    }),
    { seed: 1 },
  );
});
