import {
  DAY_MS,
  FIRST_POLL_DELAY_MS,
  HOUR_MS,
  POLL_INTERVAL_MS,
  POLL_WINDOW_MS,
  SECOND_MS,
} from '@aljihu/contracts';
import type { Step, TransactionDocument } from '../../database/paymentCollections';
import { getCurrentStep, isHold } from '../steps';
import { addEvent, addSupportCase, type TransactionChange } from './TransactionChange';

const POLL_WINDOW_END_MS = FIRST_POLL_DELAY_MS + POLL_WINDOW_MS;
const MIN_BACKOFF_MS = 30 * SECOND_MS;
const MAX_BACKOFF_MS = HOUR_MS;
// The task queue's clock can be slightly ahead of this instance's.
const CLOCK_TOLERANCE_MS = SECOND_MS;
// An accepted card refund normally takes up to 15 business days.
const REFUND_CASE_DELAY_MS = 21 * DAY_MS;

export function isPollDue({ nextPollAt }: TransactionDocument, now: number): boolean {
  return nextPollAt !== null && nextPollAt <= now + CLOCK_TOLERANCE_MS;
}

/** The backoff equals the time since the polling window ended, so it doubles with each poll. */
function getPollDelayMs(step: Step, elapsedMs: number): number {
  // A hold settles in days and has no Result screen, so it skips the polling window.
  const windowEndMs = isHold(step) ? FIRST_POLL_DELAY_MS : POLL_WINDOW_END_MS;
  if (elapsedMs < windowEndMs) {
    return Math.max(FIRST_POLL_DELAY_MS - elapsedMs, POLL_INTERVAL_MS);
  }
  return Math.min(Math.max(elapsedMs - windowEndMs, MIN_BACKOFF_MS), MAX_BACKOFF_MS);
}

function getCaseDelayMs(step: Step): number {
  if (isHold(step)) {
    return Infinity;
  }
  return step.name === 'refund' && step.isAcknowledged ? REFUND_CASE_DELAY_MS : DAY_MS;
}

function recordDelay(change: TransactionChange, step: Step, elapsedMs: number): void {
  const { transaction } = change;
  const isAwaited = transaction.status === 'pending' && !isHold(step);
  if (isAwaited && !transaction.isDelayed && elapsedMs >= POLL_WINDOW_END_MS) {
    transaction.isDelayed = true;
    addEvent(change, 'delayed');
  }
  if (step.caseKinds.length === 0 && elapsedMs >= getCaseDelayMs(step)) {
    const subject = transaction.isTokenPending ? 'token' : 'final status';
    const finding = `has no ${subject} after ${Math.floor(elapsedMs / HOUR_MS)} hours`;
    addSupportCase(change, step, 'stuck_payment', finding);
    addEvent(change, 'support_notified');
  }
}

/** Ends every change. It keeps a poll that is not yet due, so a webhook never postpones one. */
export function updatePollSchedule(
  change: TransactionChange,
  retryAfterMs: number | null = null,
): void {
  const { transaction, now } = change;
  transaction.isDelayed &&= transaction.status === 'pending';
  const step = getCurrentStep(transaction);
  if (!step) {
    transaction.nextPollAt = null;
    return;
  }

  const tokenPendingSince = transaction.isTokenPending ? transaction.completedAt : null;
  const elapsedMs = now - (tokenPendingSince ?? step.startedAt);
  recordDelay(change, step, elapsedMs);
  if (transaction.nextPollAt === null || isPollDue(transaction, now)) {
    const timeToCaseMs = getCaseDelayMs(step) - elapsedMs;
    const delayMs = getPollDelayMs(step, elapsedMs);
    transaction.nextPollAt = now + (timeToCaseMs > 0 ? Math.min(delayMs, timeToCaseMs) : delayMs);
  }
  if (retryAfterMs !== null) {
    const retryAt = now + Math.min(retryAfterMs, MAX_BACKOFF_MS);
    transaction.nextPollAt = Math.max(transaction.nextPollAt, retryAt);
  }
}
