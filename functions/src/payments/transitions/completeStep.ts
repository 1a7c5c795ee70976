import {
  isPowerTokenStep,
  isRailCredit,
  type SourceType,
  type TransactionEventType,
} from '@aljihu/contracts';
import type { Step, TransactionDocument } from '../../database/paymentCollections';
import type { LedgerAccount, Posting } from '../../ledger/LedgerEntry';
import { moveAmount } from '../../ledger/postings';
import type { MoneyOperation, PowerDelivery } from '../../partner/PaymentsPartner';
import { findStep, isHold } from '../steps';
import { completeCardRefund } from './refunds';
import { addEntry, addEvent, startStep, type TransactionChange } from './TransactionChange';

interface Movement {
  account: LedgerAccount;
  event: TransactionEventType;
}

const SOURCES: Record<SourceType, Movement> = {
  card: { account: 'cards', event: 'card_charged' },
  rail: { account: 'rail', event: 'rail_debited' },
  points: { account: 'points_expense', event: 'points_redeemed' },
};

function getDestination({ type }: TransactionDocument): Movement {
  if (isRailCredit(type)) {
    return { account: 'rail', event: 'rail_credited' };
  }
  return type === 'card_fee'
    ? { account: 'fee_income', event: 'card_added' }
    : { account: 'payees', event: 'delivered' };
}

export function getDeliveryPostings(transaction: TransactionDocument): Posting[] {
  const { amountKobo, feeKobo } = transaction;
  const { account } = getDestination(transaction);
  const deliveredKobo = findStep(transaction, 'fulfillment')?.settledAmountKobo ?? amountKobo;
  const differenceKobo = account === 'payees' ? deliveredKobo - amountKobo : 0;
  return [
    ...moveAmount(amountKobo, 'in_transit', account),
    ...moveAmount(feeKobo, 'in_transit', 'fee_income'),
    ...moveAmount(differenceKobo, 'suspense', account),
  ];
}

function completeFulfillment(change: TransactionChange): void {
  const { transaction } = change;
  addEntry(change, 'delivered', getDeliveryPostings(transaction));
  addEvent(change, getDestination(transaction).event);
  // refund is set here only when the partner reversed the charge during the fulfillment.
  transaction.status = transaction.refund ? 'reversed' : 'success';
  transaction.completedAt = change.now;
}

/** Records that the source paid fundedKobo, then starts the fulfillment or credits the Rail. */
export function completeFunding(change: TransactionChange, fundedKobo: number): void {
  const { transaction } = change;
  const { account, event } = SOURCES[transaction.sourceType];
  transaction.isFunded = true;
  transaction.challengeUrl = null;
  addEntry(change, 'funded', [
    ...moveAmount(transaction.totalKobo, account, 'in_transit'),
    ...moveAmount(fundedKobo - transaction.totalKobo, account, 'suspense'),
  ]);
  addEvent(change, event);

  const fulfillment = findStep(transaction, 'fulfillment');
  if (fulfillment) {
    startStep(change, fulfillment);
  } else {
    completeFulfillment(change);
  }
}

/** The Rail pays as much of a larger settlement as it holds. The rest is posted to suspense. */
function adjustHold(change: TransactionChange, settledKobo: number): void {
  const { transaction, railBalanceKobo } = change;
  const differenceKobo = Math.min(settledKobo - transaction.totalKobo, railBalanceKobo);
  addEntry(change, 'hold_adjusted', moveAmount(differenceKobo, 'rail', 'in_transit'));
  transaction.amountKobo += differenceKobo;
  transaction.totalKobo += differenceKobo;
}

export function recordPowerDelivery(change: TransactionChange, power: PowerDelivery): void {
  const { transaction } = change;
  transaction.token = power.token;
  transaction.keyChangeTokens = power.keyChangeTokens;
  transaction.units = power.units ?? transaction.units;
  transaction.isTokenPending = power.isTokenPending;
  if (power.token !== null) {
    addEvent(change, 'token_issued');
  }
}

/** Applies the success of a pending step. */
export function completeStep(
  change: TransactionChange,
  step: Step,
  { amountKobo, sessionId, power }: MoneyOperation & { status: 'succeeded' },
): void {
  step.status = 'succeeded';
  step.settledAmountKobo = amountKobo;
  change.transaction.nextPollAt = null;

  if (step.name === 'funding') {
    completeFunding(change, amountKobo);
    return;
  }
  if (step.name === 'refund') {
    completeCardRefund(change, amountKobo);
    return;
  }
  if (isHold(step)) {
    adjustHold(change, amountKobo);
  }
  change.transaction.sessionId = sessionId;
  completeFulfillment(change);
  change.transaction.isTokenPending = isPowerTokenStep(change.transaction, step);
  if (power) {
    recordPowerDelivery(change, power);
  }
}
