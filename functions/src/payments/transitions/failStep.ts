import type { FailureReason } from '@aljihu/contracts';
import type { Step } from '../../database/paymentCollections';
import { failCardRefund, returnUndeliveredTotal } from './refunds';
import { addEvent, type TransactionChange } from './TransactionChange';

/** Applies the failure of a pending step. */
export function failStep(change: TransactionChange, step: Step, reason: FailureReason): void {
  const { transaction } = change;
  step.status = 'failed';
  if (step.name === 'refund') {
    failCardRefund(change);
    return;
  }
  transaction.status = 'failed';
  transaction.failureReason = transaction.type === 'card_spend' ? 'hold_released' : reason;
  transaction.challengeUrl = null;
  transaction.completedAt = change.now;
  addEvent(change, 'failed');
  if (transaction.isFunded) {
    returnUndeliveredTotal(change);
  }
}
