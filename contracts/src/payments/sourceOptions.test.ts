import { expect, test } from 'vitest';
import { getSourceUnavailableReason, selectDefaultSource } from './sourceOptions';

const RAIL = { type: 'rail', balanceKobo: 100, unavailableReason: null } as const;
const CARD = {
  type: 'card',
  card: { id: 'card', brand: 'verve', last4: '4081', nickname: null },
  perTxnLimitKobo: 300,
  remainingTodayKobo: 200,
  unavailableReason: null,
} as const;

test.each([
  [100, null, RAIL],
  [101, 'insufficient_balance', RAIL],
  [200, null, CARD],
  [201, 'card_daily_limit_exceeded', CARD],
  [301, 'card_limit_exceeded', CARD],
  [1, 'card_frozen', { ...CARD, unavailableReason: 'card_frozen' }],
] as const)('totalKobo %i gives the reason %s', (totalKobo, expected, option) => {
  expect(getSourceUnavailableReason(option, totalKobo)).toBe(expected);
});

test.each([
  [100, RAIL],
  [200, CARD],
  [201, null],
])('totalKobo %i selects the first usable source', (totalKobo, expected) => {
  expect(selectDefaultSource([RAIL, CARD], totalKobo)).toBe(expected);
});
