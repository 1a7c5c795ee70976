import type { Step, StepName, TransactionDocument } from '../database/paymentCollections';
import { CURRENCY } from './currency';

export function findStep(transaction: TransactionDocument, name: StepName): Step | undefined {
  return transaction.steps.find((step) => step.name === name);
}

export function getStepByReference(transaction: TransactionDocument, reference: string): Step {
  const step = transaction.steps.find(({ request }) => request.reference === reference);
  if (!step) {
    throw new Error(`transaction ${transaction.id} has no step with reference ${reference}`);
  }
  return step;
}

/** Returns the step that awaits the partner's outcome, or its late power token. */
export function getCurrentStep(transaction: TransactionDocument): Step | undefined {
  return transaction.isTokenPending
    ? findStep(transaction, 'fulfillment')
    : transaction.steps.find((step) => step.status === 'pending');
}

export function isHold(step: Step): boolean {
  return step.request.kind === 'card_authorization';
}

/** A pending hold can settle at any amount. Every other step has one expected amount. */
export function hasExpectedAmount(
  step: Step,
  { amountKobo, currency }: { amountKobo: number; currency: string },
): boolean {
  const expectedKobo = step.settledAmountKobo ?? step.request.amountKobo;
  const isAmountOpen = isHold(step) && step.status === 'pending';
  return currency === CURRENCY && (isAmountOpen || amountKobo === expectedKobo);
}
