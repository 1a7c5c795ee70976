import { ApiError } from '@aljihu/contracts';
import type { TransactionDocument } from '../../database/paymentCollections';
import { moveAmount } from '../../ledger/postings';
import { findStep } from '../steps';
import { getRailCreditKobo, returnToRail, reverseSuccess, startCardRefund } from './refunds';
import { addEntry, type TransactionChange } from './TransactionChange';

function assertRefundable({ id, type, status, isFunded }: TransactionDocument): void {
  if (status === 'pending') {
    throw new ApiError('transaction_not_final', `transaction ${id} has status pending`);
  }
  if (!isFunded || type === 'cashback' || (type === 'card_fee' && status === 'success')) {
    throw new ApiError(
      'transaction_not_refundable',
      `transaction ${id} has type ${type}, status ${status} and isFunded ${isFunded}`,
    );
  }
}

/** A card gets one refund attempt. When that fails, the Rail credit that replaces it is final. */
function isRefunded(transaction: TransactionDocument): boolean {
  const isAtSource = transaction.refund?.destination === transaction.sourceType;
  return isAtSource || findStep(transaction, 'refund') !== undefined;
}

/** Returns a final Transaction's total to its original source, unless that has been done. */
export function applyDisputeRefund(change: TransactionChange): void {
  const { transaction, railBalanceKobo } = change;
  assertRefundable(transaction);
  if (isRefunded(transaction)) {
    return;
  }

  const railDebitKobo = getRailCreditKobo(transaction);
  if (railDebitKobo > railBalanceKobo) {
    throw new ApiError(
      'rail_shortfall',
      `railDebitKobo ${railDebitKobo} exceeds railBalanceKobo ${railBalanceKobo}`,
      { shortfallKobo: railDebitKobo - railBalanceKobo },
    );
  }
  addEntry(change, 'refund_funded', [
    ...moveAmount(railDebitKobo, 'rail', 'in_transit'),
    ...moveAmount(transaction.totalKobo - railDebitKobo, 'dispute_losses', 'in_transit'),
  ]);
  reverseSuccess(change);

  const charge = findStep(transaction, 'funding');
  if (charge) {
    startCardRefund(change, charge);
  } else {
    returnToRail(change, 'returned_to_rail');
  }
}
