import type { Step } from '../../database/paymentCollections';
import type { MoneyOperation } from '../../partner/PaymentsPartner';
import { CURRENCY } from '../currency';
import { completeStep, recordPowerDelivery } from './completeStep';
import { failStep } from './failStep';
import { findContradiction } from './findContradiction';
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

function applyToSucceededStep(
  change: TransactionChange,
  step: Step,
  operation: MoneyOperation,
): void {
  const { isTokenPending } = change.transaction;
  if (operation.status === 'reversed') {
    reverseStep(change, step);
  } else if (operation.status === 'succeeded' && isTokenPending && operation.power?.token) {
    recordPowerDelivery(change, operation.power);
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
  const caseKind = findContradiction(step, operation);
  if (caseKind === null) {
    applyVerifiedOperation(change, step, operation);
  } else {
    const { status, amountKobo, currency } = operation;
    const reported = `status ${status}, amountKobo ${amountKobo} and currency ${currency}`;
    const stored = `status ${step.status}, amountKobo ${step.request.amountKobo} and ${CURRENCY}`;
    addSupportCase(change, step, caseKind, `has ${reported}, and our step has ${stored}`);
  }
  step.isAcknowledged = true;
}
