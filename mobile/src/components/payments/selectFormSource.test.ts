import type { SourceOption } from '@aljihu/contracts';
import { RAIL_SOURCE_ID, selectFormSource } from './selectFormSource';

const RAIL: SourceOption = { type: 'rail', balanceKobo: 100_000, unavailableReason: null };
const CARD: SourceOption = {
  type: 'card',
  card: { id: 'card-1', brand: 'verve', last4: '4081', nickname: null },
  perTxnLimitKobo: 500_000,
  remainingTodayKobo: 500_000,
  unavailableReason: null,
};

test('the Rail is the default while it covers the amount', () => {
  expect(selectFormSource([RAIL, CARD], null, 100_000)).toBe(RAIL);
});

test("the user's choice replaces the default", () => {
  expect(selectFormSource([RAIL, CARD], 'card-1', 100_000)).toBe(CARD);
});

test('a card replaces a chosen Rail that no longer covers the amount', () => {
  expect(selectFormSource([RAIL, CARD], RAIL_SOURCE_ID, 100_001)).toBe(CARD);
});

test('a card over its limit is selected when no other source can pay', () => {
  expect(selectFormSource([RAIL, CARD], null, 500_001)).toBe(CARD);
});

test('a frozen card is never selected', () => {
  expect(
    selectFormSource([RAIL, { ...CARD, unavailableReason: 'card_frozen' }], 'card-1', 200_000),
  ).toBeNull();
});
