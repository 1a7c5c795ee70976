import { MINUTE_MS } from '@aljihu/contracts';
import * as z from 'zod';
import { scheduleJob } from '../jobs';
import type { SandboxState } from '../sandboxState';
import type { SandboxOperation } from '../sandboxTypes';
import { failOperation, publishOperation, settleOperation } from './transitions';

const CHALLENGE_LIFETIME_MS = 10 * MINUTE_MS;

export const challengeResultSchema = z.enum(['approved', 'cancelled', 'expired']);

export type ChallengeResult = z.infer<typeof challengeResultSchema>;

/** Has no effect on a charge whose challenge has already ended. */
export function endChallenge(
  state: SandboxState,
  charge: SandboxOperation,
  result: ChallengeResult,
): SandboxOperation {
  if (charge.challengeUrl === null) return charge;
  if (result === 'approved') return settleOperation(state, charge);
  return failOperation(state, charge, `challenge_${result}`);
}

export function startChallenge(
  state: SandboxState,
  charge: SandboxOperation,
  webhookDelayMs: number,
): void {
  charge.challengeUrl = `${state.publicUrl}/hosted/challenges/${charge.reference}`;
  publishOperation(state, charge, webhookDelayMs);
  scheduleJob(state, CHALLENGE_LIFETIME_MS, () => endChallenge(state, charge, 'expired'));
}
