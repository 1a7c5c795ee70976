import { partnerEndpoints, type EndpointName } from '@aljihu/functions/src/partner/wire/endpoints';
import {
  failureReasonSchema,
  moneyKindSchema,
} from '@aljihu/functions/src/partner/wire/moneySchemas';
import * as z from 'zod';
import type { SandboxState } from './sandboxState';

/** The sandbox fails the request without acting on it. */
export const EFFECTS_BEFORE_ACTION = [
  'timeout_before',
  'reset_before',
  'server_error',
  'rate_limited',
  'reject',
  'not_found',
] as const;

/** The sandbox acts on the request, and the caller gets no usable reply. */
export const EFFECTS_AFTER_ACTION = [
  'timeout_after',
  'reset_after',
  'server_error_after',
  'malformed',
] as const;

/** These change a new money operation, and can accompany an effect on the same request's reply. */
export const OUTCOME_EFFECTS = [
  'stay_pending',
  'succeed',
  'fail',
  'challenge',
  'wrong_amount',
  'wrong_currency',
  'late_token',
  'webhook_first',
] as const;

const endpointNames = Object.keys(partnerEndpoints) as EndpointName[];

export const faultSchema = z.strictObject({
  /** A money kind selects the sends of that kind. */
  call: z.enum([...moneyKindSchema.options, ...endpointNames]).exclude(['sendOperation']),
  effect: z.enum([...EFFECTS_BEFORE_ACTION, ...EFFECTS_AFTER_ACTION, ...OUTCOME_EFFECTS]),
  /** Any string of the request or of its operation's targets. Omit it to match every request. */
  target: z.string().optional(),
  /** The number of requests to affect. */
  count: z.int().positive().default(1),
  /** For fail and reject. */
  reason: failureReasonSchema.optional(),
  /** For rate_limited. */
  retryAfterSeconds: z.int().min(0).default(30),
});

export type Fault = z.output<typeof faultSchema>;
export type FaultInput = z.input<typeof faultSchema>;
export type FaultEffect = Fault['effect'];

const ANY_TARGET = '*';

export function injectFault(state: SandboxState, fault: Fault): void {
  const target = fault.target ?? ANY_TARGET;
  state.faults.set(target, [...(state.faults.get(target) ?? []), fault]);
}

/** Removes the faults of target, or every fault when target is undefined. */
export function clearFaults(state: SandboxState, target: string | undefined): void {
  if (target === undefined) state.faults.clear();
  else state.faults.delete(target);
}

/** Consumes one use of the oldest matching fault. A fault with a target takes precedence. */
export function takeFault(
  state: SandboxState,
  query: { call: string; targets: string[]; effects: readonly FaultEffect[] },
): Fault | null {
  const fault = [...query.targets, ANY_TARGET]
    .flatMap((target) => state.faults.get(target) ?? [])
    .find(({ call, effect }) => call === query.call && query.effects.includes(effect));
  if (fault === undefined) return null;

  fault.count -= 1;
  const target = fault.target ?? ANY_TARGET;
  state.faults.set(target, state.faults.get(target)?.filter(({ count }) => count > 0) ?? []);
  state.triggeredFaultCounts[fault.effect] = (state.triggeredFaultCounts[fault.effect] ?? 0) + 1;
  return fault;
}
