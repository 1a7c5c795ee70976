import type { Transaction } from './transaction';

export type MoneyLocation =
  | 'awaiting_challenge'
  | 'charging_card'
  | 'in_transit'
  | 'delivered'
  | 'not_taken'
  | 'returned_to_rail'
  | 'refunding_to_card'
  | 'refunded_to_card';

/** Returns where the Transaction's total is now. Result, receipts and pushes each state it. */
export function getMoneyLocation(transaction: Transaction): MoneyLocation {
  const { status, refund, isFunded, challengeUrl } = transaction;
  if (refund?.destination === 'rail') {
    return 'returned_to_rail';
  }
  if (refund?.destination === 'card') {
    return refund.status === 'pending' ? 'refunding_to_card' : 'refunded_to_card';
  }
  if (status !== 'pending') {
    return status === 'success' ? 'delivered' : 'not_taken';
  }
  if (isFunded) {
    return 'in_transit';
  }
  return challengeUrl === null ? 'charging_card' : 'awaiting_challenge';
}
