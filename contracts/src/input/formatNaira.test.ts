import { expect, test } from 'vitest';
import { formatNaira } from './formatNaira';

test.each([
  [0, '₦0.00'],
  [5, '₦0.05'],
  [99_999, '₦999.99'],
  [123_456_789, '₦1,234,567.89'],
  [-5000, '-₦50.00'],
])('%d kobo is %s', (amountKobo, expectedText) => {
  expect(formatNaira(amountKobo)).toBe(expectedText);
});
