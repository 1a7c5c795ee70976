import { expect, test } from 'vitest';
import type { Card } from './card';
import { getCardUnavailableReason, isCardExpired } from './cardAvailability';

const card: Card = {
  id: 'card1',
  kind: 'funding',
  brand: 'verve',
  last4: '4081',
  bankName: 'GTBank',
  expiryMonth: 12,
  expiryYear: 2030,
  nickname: null,
  frozen: false,
  openDisputeIds: [],
  perTxnLimitKobo: 5_000_000,
  dailyLimitKobo: 5_000_000,
  addedAt: 0,
};

test('a card is valid until the last millisecond of its expiry month in Lagos', () => {
  expect(isCardExpired(card, Date.parse('2030-12-31T23:59:59.999+01:00'))).toBe(false);
  expect(isCardExpired(card, Date.parse('2031-01-01T00:00:00+01:00'))).toBe(true);
});

test.each<[Partial<Card>, string | null]>([
  [{}, null],
  [{ frozen: true }, 'frozen'],
  [{ frozen: true, expiryYear: 2026 }, 'expired'],
  [{ kind: 'issued' }, 'issued'],
])('a card with %j has the unavailable reason %s', (fields, expectedReason) => {
  const now = Date.parse('2027-06-01T00:00:00Z');

  expect(getCardUnavailableReason({ ...card, ...fields }, now)).toBe(expectedReason);
});
