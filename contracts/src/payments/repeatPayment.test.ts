import { describe, expect, test } from 'vitest';
import { addRepeatChip, getRepeatRequest } from './repeatPayment';
import type { Payment } from './transaction';

const AIRTIME: Payment = {
  type: 'airtime',
  amountKobo: 50_000,
  feeKobo: 0,
  totalKobo: 50_000,
  sourceType: 'rail',
  card: null,
  target: 'target',
  targetName: null,
  provider: { id: 'provider', name: 'Provider' },
  plan: { id: 'plan', name: 'Plan' },
  meter: null,
  note: 'Rent',
  senderName: null,
  merchantReference: null,
  cashbackPoints: 5,
  redeemedPoints: 60,
};

describe('getRepeatRequest', () => {
  test.each([
    [
      'transfer',
      { bankCode: 'provider', accountNumber: 'target', amountKobo: 50_000, note: 'Rent' },
    ],
    ['power', { billerSlug: 'provider', customerId: 'target', amountKobo: 50_000 }],
    ['data', { billerSlug: 'provider', customerId: 'target', planId: 'plan' }],
    ['checkout', { checkoutId: 'target' }],
    ['top_up', { amountKobo: 50_000 }],
    ['cashback', { points: 60 }],
  ] as const)('repeats a %s with no source', (type, expected) => {
    expect(getRepeatRequest({ ...AIRTIME, type })).toEqual({ type, ...expected });
  });

  test('cannot repeat a card fee', () => {
    expect(getRepeatRequest({ ...AIRTIME, type: 'card_fee' })).toBeNull();
  });
});

describe('addRepeatChip', () => {
  test("a purchase replaces its customer's chip, in front", () => {
    const payments = [AIRTIME, { ...AIRTIME, target: 'other' }, { ...AIRTIME, amountKobo: 70_000 }];

    expect(payments.reduce(addRepeatChip, [])).toMatchObject([
      { target: 'target', amountKobo: 70_000 },
      { target: 'other' },
    ]);
  });

  test('each kind keeps six chips, so airtime never displaces a meter', () => {
    const purchases = Array.from({ length: 8 }, (_, index) => ({ ...AIRTIME, target: `${index}` }));

    const chips = purchases.reduce(addRepeatChip, addRepeatChip([], { ...AIRTIME, type: 'power' }));

    expect(chips.map(({ target }) => target)).toEqual(['7', '6', '5', '4', '3', '2', 'target']);
  });
});
