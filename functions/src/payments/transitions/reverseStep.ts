import type { Step } from '../../database/paymentCollections';
import { moveAmount, negatePostings } from '../../ledger/postings';
import { getDeliveryPostings } from './completeStep';
import {
  failCardRefund,
  getCardRefundPostings,
  getRailCreditKobo,
  markRefundedToCard,
  returnUndeliveredTotal,
  reverseSuccess,
} from './refunds';
import { addEntry, addSupportCase, type TransactionChange } from './TransactionChange';

function reverseDelivery(change: TransactionChange): void {
  addEntry(change, 'delivery_reversed', negatePostings(getDeliveryPostings(change.transaction)));
  reverseSuccess(change);
  returnUndeliveredTotal(change);
}

/** The card has the total back, so it counts as the refund, and leaves the Rail if it went there. */
function reverseCharge(change: TransactionChange, charge: Step): void {
  const { transaction, railBalanceKobo } = change;
  addSupportCase(change, charge, 'reconciliation_difference', 'was reversed by the partner');
  if (transaction.refund?.destination === 'card') {
    return;
  }
  const { totalKobo } = transaction;
  const railDebitKobo = Math.min(getRailCreditKobo(transaction), railBalanceKobo);
  addEntry(change, 'charge_reversed', [
    ...moveAmount(railDebitKobo, 'rail', 'cards'),
    ...moveAmount(totalKobo - railDebitKobo, 'dispute_losses', 'cards'),
    ...moveAmount((charge.settledAmountKobo ?? totalKobo) - totalKobo, 'suspense', 'cards'),
  ]);
  reverseSuccess(change);
  markRefundedToCard(change);
}

function reverseCardRefund(change: TransactionChange, refund: Step): void {
  const { totalKobo } = change.transaction;
  const postings = getCardRefundPostings(totalKobo, refund.settledAmountKobo ?? totalKobo);
  addEntry(change, 'card_refund_reversed', negatePostings(postings));
  failCardRefund(change);
}

/** Applies the partner's reversal of a succeeded step. */
export function reverseStep(change: TransactionChange, step: Step): void {
  step.status = 'reversed';
  if (step.name === 'funding') {
    reverseCharge(change, step);
  } else if (step.name === 'refund') {
    reverseCardRefund(change, step);
  } else if (step.request.kind === 'card_activation') {
    // An activation moves no money, and the fee of an added card is never refunded.
    addSupportCase(change, step, 'reconciliation_difference', 'was reversed by the partner');
  } else {
    reverseDelivery(change);
  }
}
