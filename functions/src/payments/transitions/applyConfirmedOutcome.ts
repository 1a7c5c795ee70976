import { ApiError, isPowerTokenStep, type OperationInput } from '@aljihu/contracts';
import type { Step, TransactionDocument } from '../../database/paymentCollections';
import type { MoneyOperation } from '../../partner/PaymentsPartner';
import { CURRENCY } from '../currency';
import { getStepByReference } from '../steps';
import { applyVerifiedOperation } from './applyOperation';
import type { TransactionChange } from './TransactionChange';

type ConfirmedOutcome = Omit<OperationInput<'recordPaymentOutcome'>, 'caseId' | 'note'>;

function buildOperation(
  transaction: TransactionDocument,
  step: Step,
  { outcome, amountKobo, token = null }: ConfirmedOutcome,
): MoneyOperation {
  const { keyChangeTokens, isTokenPending } = transaction;
  const amount = { amountKobo, currency: CURRENCY };
  if (outcome === 'failed') {
    // A purchase that awaits its token has already succeeded, so its failure is a reversal.
    return isTokenPending
      ? { ...amount, status: 'reversed' }
      : { ...amount, status: 'failed', reason: 'processing_failed' };
  }
  const needsToken = isPowerTokenStep(transaction, step);
  // A step opens one stuck_payment case, so no later case would report the missing token.
  if (needsToken && token === null) {
    throw new ApiError('invalid_input', 'token is null for a successful prepaid power purchase');
  }
  const power = needsToken ? { token, keyChangeTokens, units: null, isTokenPending: false } : null;
  return { ...amount, status: 'succeeded', sessionId: null, power };
}

/**
 * Applies the outcome of a blocked step, as the partner confirmed it to a support agent. Any
 * difference between amountKobo and the step's request is posted to suspense.
 */
export function applyConfirmedOutcome(
  change: TransactionChange,
  confirmedOutcome: ConfirmedOutcome,
): void {
  const step = getStepByReference(change.transaction, confirmedOutcome.reference);
  applyVerifiedOperation(change, step, buildOperation(change.transaction, step, confirmedOutcome));
}
