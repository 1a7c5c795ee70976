import type { Step, StepName, TransactionDocument } from '../database/paymentCollections';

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
