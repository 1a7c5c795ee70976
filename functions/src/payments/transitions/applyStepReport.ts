import { MINUTE_MS, POLL_INTERVAL_MS } from '@aljihu/contracts';
import type { Step } from '../../database/paymentCollections';
import type { MoneyQueryResult, MoneySendResult } from '../../partner/PaymentsPartner';
import { findStep, getStepByReference, isHold } from '../steps';
import { applyOperation } from './applyOperation';
import { failStep } from './failStep';
import { updatePollSchedule } from './pollSchedule';
import { claimSend, type TransactionChange } from './TransactionChange';

const RESEND_WINDOW_MS = 5 * MINUTE_MS;
// Twice RESEND_WINDOW_MS, so that no resend can still be in flight when the step fails.
const NOT_FOUND_TIMEOUT_MS = 10 * MINUTE_MS;

/** The result of one send or query of a step. */
export interface StepReport {
  reference: string;
  result: MoneySendResult | MoneyQueryResult;
  /** The time just before the request to the partner. */
  requestedAt: number;
}

function canResend(
  { transaction, now }: TransactionChange,
  step: Step,
  isCardFrozen: boolean,
): boolean {
  const isDue =
    now - step.startedAt < RESEND_WINDOW_MS && now - step.lastSentAt >= POLL_INTERVAL_MS;
  // A reversed charge has returned the total to the card, so no money backs a later step.
  const isBlocked =
    step.name === 'funding'
      ? isCardFrozen
      : findStep(transaction, 'funding')?.status === 'reversed';
  return isDue && !isBlocked;
}

function applyNotFound(
  change: TransactionChange,
  step: Step,
  requestedAt: number,
  isCardFrozen: boolean,
): void {
  // A hold is never resent, so one that the partner does not know is released at once.
  if (isHold(step) || requestedAt - step.startedAt >= NOT_FOUND_TIMEOUT_MS) {
    failStep(change, step, 'processing_failed');
  } else if (canResend(change, step, isCardFrozen)) {
    claimSend(change, step);
  }
}

/** Applies report to the step's current state, which can be newer than the report. */
export function applyStepReport(
  change: TransactionChange,
  { reference, result, requestedAt }: StepReport,
  isCardFrozen: boolean,
): void {
  const step = getStepByReference(change.transaction, reference);
  const isUnacknowledged = step.status === 'pending' && !step.isAcknowledged;

  switch (result.status) {
    case 'unknown':
      // The partner may have acted, so the step stays as it is until a query returns a status.
      break;
    case 'rejected':
      // After a second send, a rejection does not show that the other request was rejected too.
      if (isUnacknowledged && step.sendCount === 1) {
        failStep(change, step, result.reason);
      }
      break;
    case 'not_found':
      if (isUnacknowledged) {
        applyNotFound(change, step, requestedAt, isCardFrozen);
      }
      break;
    default:
      applyOperation(change, step, result);
  }
  updatePollSchedule(change, result.status === 'unknown' ? result.retryAfterMs : null);
}
