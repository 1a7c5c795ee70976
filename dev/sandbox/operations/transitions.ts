import type { MoneyFailureReason } from '@aljihu/functions/src/partner/PaymentsPartner';
import { postOperationEntry } from '../ledger';
import { addRecordVersion } from '../records';
import { RefusalError } from '../RefusalError';
import type { SandboxState } from '../sandboxState';
import type { SandboxOperation } from '../sandboxTypes';
import { createWebhook, sendWebhook } from '../webhooks';
import { createPowerToken, LATE_TOKEN_TEXT } from './createPowerDelivery';

function assertStatus(operation: SandboxOperation, expectedStatus: string): void {
  if (operation.status !== expectedStatus) {
    throw new RefusalError(
      'invalid_request',
      `Operation ${operation.reference} has status ${operation.status}, expected ${expectedStatus}`,
    );
  }
}

/** Adds the operation's current state to the records list, and sends its webhook. */
export function publishOperation(
  state: SandboxState,
  { kind, reference, status, amountKobo, currency }: SandboxOperation,
  webhookDelayMs = 0,
): void {
  const updatedAt = state.clock.now();
  addRecordVersion(state, { kind, reference, status, amountKobo, currency, updatedAt });
  // Real processors send no webhook for a failed charge.
  if (kind === 'charge' && status === 'failed') return;
  const webhook = createWebhook(reference, { type: 'operation_updated', kind, reference, status });
  sendWebhook(state, webhook, webhookDelayMs);
}

export function settleOperation(
  state: SandboxState,
  operation: SandboxOperation,
  webhookDelayMs = 0,
): SandboxOperation {
  assertStatus(operation, 'pending');
  operation.status = 'succeeded';
  operation.challengeUrl = null;
  postOperationEntry(state, operation);
  publishOperation(state, operation, webhookDelayMs);
  return operation;
}

export function failOperation(
  state: SandboxState,
  operation: SandboxOperation,
  reason: MoneyFailureReason = operation.kind === 'charge' ? 'card_declined' : 'processing_failed',
  webhookDelayMs = 0,
): SandboxOperation {
  assertStatus(operation, 'pending');
  operation.status = 'failed';
  operation.challengeUrl = null;
  operation.failureReason = reason;
  publishOperation(state, operation, webhookDelayMs);
  return operation;
}

/** Also accepts a failed operation, to reproduce a vendor that reports success after failure. */
export function forceSettlement(
  state: SandboxState,
  operation: SandboxOperation,
): SandboxOperation {
  if (operation.status === 'failed') {
    operation.status = 'pending';
    operation.failureReason = null;
  }
  return settleOperation(state, operation);
}

export function reverseOperation(
  state: SandboxState,
  operation: SandboxOperation,
): SandboxOperation {
  assertStatus(operation, 'succeeded');
  operation.status = 'reversed';
  postOperationEntry(state, operation);
  publishOperation(state, operation);
  return operation;
}

export function isTokenLate(operation: SandboxOperation): boolean {
  return operation.status === 'succeeded' && operation.power?.token === LATE_TOKEN_TEXT;
}

export function deliverPowerToken(
  state: SandboxState,
  operation: SandboxOperation,
): SandboxOperation {
  if (operation.power === null || !isTokenLate(operation)) {
    throw new RefusalError('invalid_request', `Operation ${operation.reference} has no late token`);
  }
  operation.power.token = createPowerToken();
  publishOperation(state, operation);
  return operation;
}
