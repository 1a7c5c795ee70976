import { expect, test } from 'vitest';
import { isCardExpired } from './isCardExpired';

test('a card is valid until the last millisecond of its expiry month in Lagos', () => {
  const card = { expiryMonth: 12, expiryYear: 2030 };

  expect(isCardExpired(card, Date.parse('2030-12-31T23:59:59.999+01:00'))).toBe(false);
  expect(isCardExpired(card, Date.parse('2031-01-01T00:00:00+01:00'))).toBe(true);
});
