import type { Step } from '../../database/paymentCollections';
import type { MoneyOperation } from '../../partner/PaymentsPartner';
import { CURRENCY } from '../currency';
import { hasExpectedAmount } from '../steps';
import { completeStep, recordPowerDelivery } from './completeStep';
import { failStep } from './failStep';
import { reverseStep } from './reverseStep';
import { addEvent, addSupportCase, type TransactionChange } from './TransactionChange';

const DELIVERY_KINDS = ['transfer', 'bill', 'checkout_payment'];

function recordChallenge(change: TransactionChange, challengeUrl: string | null): void {
  const { transaction } = change;
  if (challengeUrl === transaction.challengeUrl) {
    return;
  }
  transaction.challengeUrl = challengeUrl;
  transaction.version += 1;
  if (!transaction.events.some(({ type }) => type === 'challenge_requested')) {
    addEvent(change, 'challenge_requested');
  }
}

function applyToPendingStep(
  change: TransactionChange,
  step: Step,
  operation: MoneyOperation,
): void {
  const isDelivery = DELIVERY_KINDS.includes(step.request.kind);
  if (isDelivery && !step.isAcknowledged) {
    addEvent(change, 'sent');
  }
  if (operation.status === 'pending') {
    recordChallenge(change, operation.challengeUrl);
  } else if (operation.status === 'succeeded') {
    completeStep(change, step, operation);
  } else if (operation.status === 'failed') {
    failStep(change, step, operation.reason);
  } else if (isDelivery) {
    // The success and its reversal both occurred since the previous query.
    completeStep(change, step, { ...operation, status: 'succeeded', sessionId: null, power: null });
    reverseStep(change, step);
  } else {
    failStep(change, step, 'processing_failed');
  }
}

/** A `pending` operation changes nothing here: its query began before the success. */
function applyToSucceededStep(
  change: TransactionChange,
  step: Step,
  operation: MoneyOperation,
): void {
  if (operation.status === 'reversed') {
    reverseStep(change, step);
  } else if (operation.status === 'failed') {
    addSupportCase(change, step, 'reconciliation_difference', 'has status failed after succeeded');
  } else if (operation.status === 'succeeded' && operation.power?.token) {
    if (change.transaction.isTokenPending) {
      recordPowerDelivery(change, operation.power);
    }
  }
}

/** Applies an operation whose amount is trusted: it is as expected, or an agent confirmed it. */
export function applyVerifiedOperation(
  change: TransactionChange,
  step: Step,
  operation: MoneyOperation,
): void {
  if (step.status === 'pending') {
    applyToPendingStep(change, step, operation);
  } else if (step.status === 'succeeded') {
    applyToSucceededStep(change, step, operation);
  }
}

/** Applies the partner's record of step. */
export function applyOperation(
  change: TransactionChange,
  step: Step,
  operation: MoneyOperation,
): void {
  if (step.status === 'failed' && operation.status === 'succeeded') {
    addSupportCase(change, step, 'success_after_failure', 'has status succeeded after failed');
  } else if (hasExpectedAmount(step, operation)) {
    applyVerifiedOperation(change, step, operation);
  } else {
    const { status, amountKobo, currency } = operation;
    const actual = `status ${status}, amountKobo ${amountKobo} and currency ${currency}`;
    const expected = `amountKobo ${step.request.amountKobo} and currency ${CURRENCY}`;
    addSupportCase(change, step, 'amount_mismatch', `has ${actual}, expected ${expected}`);
  }
  step.isAcknowledged = true;
}
