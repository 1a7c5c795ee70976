import type { Transaction } from '../payments/transaction';
import type { DisputeKind } from './dispute';

/** Returns the kinds of dispute that fit transaction, whether or not it already has one. */
export function getDisputeKinds(
  transaction: Pick<Transaction, 'type' | 'sourceType' | 'isFunded' | 'refund'>,
): DisputeKind[] {
  const { type, sourceType, isFunded, refund } = transaction;
  if (!isFunded || sourceType === 'points') {
    return [];
  }
  // A top-up and a card fee are fulfilled inside the wallet, so no third party can lose them.
  const hasPayee = type !== 'top_up' && type !== 'card_fee';
  return hasPayee && refund === null ? ['unauthorized', 'not_delivered'] : ['unauthorized'];
}
