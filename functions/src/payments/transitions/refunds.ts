import { isRailCredit } from '@aljihu/contracts';
import type { Step, TransactionDocument } from '../../database/paymentCollections';
import type { Posting } from '../../ledger/LedgerEntry';
import { moveAmount } from '../../ledger/postings';
import { findStep } from '../steps';
import {
  addEntry,
  addEvent,
  addStep,
  startStep,
  type TransactionChange,
} from './TransactionChange';

/** Returns the part of the total that is in the Rail: all of it after a top-up or a return. */
export function getRailCreditKobo(transaction: TransactionDocument): number {
  const { type, status, refund, totalKobo } = transaction;
  const isInRail = refund?.destination === 'rail' || (isRailCredit(type) && status === 'success');
  return isInRail ? totalKobo : 0;
}

export function reverseSuccess(change: TransactionChange): void {
  const { transaction } = change;
  if (transaction.status === 'success') {
    transaction.status = 'reversed';
    addEvent(change, 'reversed');
  }
  transaction.isTokenPending = false;
}

export function returnToRail(
  change: TransactionChange,
  event: 'returned_to_rail' | 'card_refund_failed',
): void {
  addEntry(change, event, moveAmount(change.transaction.totalKobo, 'in_transit', 'rail'));
  addEvent(change, 'returned_to_rail');
  change.transaction.refund = { destination: 'rail', status: 'completed' };
}

export function startCardRefund(change: TransactionChange, charge: Step): void {
  const step = addStep(change, 'refund', {
    kind: 'refund',
    reference: change.createReference('refund'),
    chargeReference: charge.request.reference,
    amountKobo: change.transaction.totalKobo,
  });
  startStep(change, step);
  addEvent(change, 'card_refund_started');
  change.transaction.refund = { destination: 'card', status: 'pending' };
}

export function getCardRefundPostings(totalKobo: number, refundedKobo: number): Posting[] {
  return [
    ...moveAmount(totalKobo, 'in_transit', 'cards'),
    ...moveAmount(refundedKobo - totalKobo, 'suspense', 'cards'),
  ];
}

export function markRefundedToCard(change: TransactionChange): void {
  addEvent(change, 'refunded_to_card');
  change.transaction.refund = { destination: 'card', status: 'completed' };
}

export function completeCardRefund(change: TransactionChange, refundedKobo: number): void {
  const postings = getCardRefundPostings(change.transaction.totalKobo, refundedKobo);
  addEntry(change, 'refunded_to_card', postings);
  markRefundedToCard(change);
}

export function failCardRefund(change: TransactionChange): void {
  const { totalKobo } = change.transaction;
  const charge = findStep(change.transaction, 'funding');
  // A reversed charge has already returned the total to the card.
  if (charge?.status === 'reversed') {
    const postings = getCardRefundPostings(totalKobo, charge.settledAmountKobo ?? totalKobo);
    addEntry(change, 'charge_reversed', postings);
    markRefundedToCard(change);
    return;
  }
  addEvent(change, 'card_refund_failed');
  returnToRail(change, 'card_refund_failed');
}

/** Returns a total that is in transit and will not be delivered, unless the user has it back. */
export function returnUndeliveredTotal(change: TransactionChange): void {
  const { transaction } = change;
  const charge = findStep(transaction, 'funding');
  if (transaction.refund) {
    const postings = moveAmount(transaction.totalKobo, 'in_transit', 'dispute_losses');
    addEntry(change, 'loss_recovered', postings);
  } else if (transaction.type === 'card_fee' && charge) {
    transaction.status = 'reversed';
    startCardRefund(change, charge);
  } else {
    returnToRail(change, 'returned_to_rail');
  }
}
