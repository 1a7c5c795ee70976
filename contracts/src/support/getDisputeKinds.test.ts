import { expect, test } from 'vitest';
import { getDisputeKinds } from './getDisputeKinds';

const transfer = { type: 'transfer', sourceType: 'card', isFunded: true, refund: null } as const;

test('a funded transfer accepts both kinds of dispute', () => {
  expect(getDisputeKinds(transfer)).toEqual(['unauthorized', 'not_delivered']);
});

test('a payment that took no money accepts no dispute', () => {
  expect(getDisputeKinds({ ...transfer, isFunded: false })).toEqual([]);
});

test('a points redemption accepts no dispute', () => {
  expect(getDisputeKinds({ ...transfer, type: 'cashback', sourceType: 'points' })).toEqual([]);
});

test.each(['top_up', 'card_fee'] as const)('a %s can only be disputed as unauthorized', (type) => {
  expect(getDisputeKinds({ ...transfer, type })).toEqual(['unauthorized']);
});

test('a payment that was returned to the Rail can only be disputed as unauthorized', () => {
  const refund = { destination: 'rail', status: 'completed' } as const;

  expect(getDisputeKinds({ ...transfer, refund })).toEqual(['unauthorized']);
});
