import type { IdentityCheck } from '@aljihu/functions/src/partner/PaymentsPartner';
import type { EndpointRequest } from '@aljihu/functions/src/partner/wire/endpoints';
import * as z from 'zod';
import { takeFault } from './faults';
import { deriveId } from './identifiers';
import { scheduleJob } from './jobs';
import { requireFound } from './RefusalError';
import type { SandboxState, StoredIdentityCheck } from './sandboxState';
import { getHolderName, getNumberOutcome, OUTCOME_DELAY_MS, type NumberOutcome } from './testData';
import { createWebhook, sendWebhook } from './webhooks';

export const identityOutcomeSchema = z.enum([
  'passed',
  'bvn_not_found',
  'face_mismatch',
  'service_unavailable',
]);

export type IdentityOutcome = z.infer<typeof identityOutcomeSchema>;

const IDENTITY_OUTCOMES: Partial<Record<NumberOutcome, IdentityOutcome>> = {
  notFound: 'bvn_not_found',
  faceMismatch: 'face_mismatch',
  unavailable: 'service_unavailable',
};

function createResult(bvn: string, outcome: IdentityOutcome): IdentityCheck {
  if (outcome === 'passed') {
    return { status: 'passed', fullName: getHolderName(bvn), fingerprint: deriveId('idn', bvn) };
  }
  if (outcome === 'service_unavailable') return { status: outcome };
  return { status: 'failed', reason: outcome };
}

function completeCheck(
  state: SandboxState,
  check: StoredIdentityCheck,
  outcome: IdentityOutcome,
): void {
  if (check.result.status !== 'pending') return;
  check.result = createResult(check.bvn, outcome);
  const { reference, result } = check;
  const body = { type: 'identity_check_updated', reference, status: result.status } as const;
  sendWebhook(state, createWebhook(reference, body));
}

export function submitIdentityCheck(
  state: SandboxState,
  { reference, bvn }: EndpointRequest<'submitCheck'>,
): IdentityCheck {
  const existingCheck = state.identityChecks.get(reference);
  if (existingCheck) return existingCheck.result;

  const check: StoredIdentityCheck = { reference, bvn, result: { status: 'pending' } };
  state.identityChecks.set(reference, check);

  const targets = [reference, bvn];
  const fault = takeFault(state, { call: 'submitCheck', targets, effects: ['stay_pending'] });
  const outcome = fault ? 'pending' : getNumberOutcome(bvn);
  if (outcome === 'slow') {
    scheduleJob(state, OUTCOME_DELAY_MS, () => completeCheck(state, check, 'passed'));
  } else if (outcome !== 'pending') {
    check.result = createResult(bvn, IDENTITY_OUTCOMES[outcome] ?? 'passed');
  }
  return check.result;
}

export function listPendingIdentityChecks(state: SandboxState): StoredIdentityCheck[] {
  return [...state.identityChecks.values()].filter(({ result }) => result.status === 'pending');
}

/** target is the reference or the BVN of a pending check. */
export function settleIdentityCheck(
  state: SandboxState,
  target: string,
  outcome: IdentityOutcome,
): void {
  const check = listPendingIdentityChecks(state).findLast(
    ({ reference, bvn }) => reference === target || bvn === target,
  );
  completeCheck(state, requireFound(check, `status pending and target ${target}`), outcome);
}
