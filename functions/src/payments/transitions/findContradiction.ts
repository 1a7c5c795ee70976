import type { PaymentCaseKind } from '@aljihu/contracts';
import type { Step } from '../../database/paymentCollections';
import type { MoneyOperation } from '../../partner/PaymentsPartner';
import { CURRENCY } from '../currency';
import { isHold } from '../steps';

type OperationSummary = Pick<MoneyOperation, 'status' | 'amountKobo' | 'currency'>;

/** A pending hold can settle at any amount. Every other step has one expected amount. */
function hasExpectedAmount(step: Step, { amountKobo, currency }: OperationSummary): boolean {
  const expectedKobo = step.settledAmountKobo ?? step.request.amountKobo;
  const isAmountOpen = isHold(step) && step.status === 'pending';
  return currency === CURRENCY && (isAmountOpen || amountKobo === expectedKobo);
}

/** Returns the kind of support case for an operation that cannot be applied to step, or null. */
export function findContradiction(step: Step, operation: OperationSummary): PaymentCaseKind | null {
  // The query began before the step became final, or an agent has recorded its outcome.
  if (operation.status === 'pending' && step.status !== 'pending') {
    return null;
  }
  if (step.status === 'failed' && operation.status === 'succeeded') {
    return 'success_after_failure';
  }
  const isAmountExpected = hasExpectedAmount(step, operation);
  if (step.status === 'succeeded' && operation.status !== 'succeeded') {
    return operation.status === 'reversed' && isAmountExpected ? null : 'reconciliation_difference';
  }
  return isAmountExpected ? null : 'amount_mismatch';
}
