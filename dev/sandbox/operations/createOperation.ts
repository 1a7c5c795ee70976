import { SECOND_MS } from '@aljihu/contracts';
import type { WireMoneyRequest } from '@aljihu/functions/src/partner/wire/moneySchemas';
import { OUTCOME_EFFECTS, takeFault } from '../faults';
import { createRandomDigits } from '../identifiers';
import { scheduleJob } from '../jobs';
import type { SandboxState } from '../sandboxState';
import type { SandboxOperation } from '../sandboxTypes';
import { assertRequestAccepted } from './assertRequestAccepted';
import { startChallenge } from './challenges';
import { createPowerDelivery } from './createPowerDelivery';
import { getTargets, storeOperation } from './findOperations';
import { selectOutcome, type Transition } from './selectOutcome';
import {
  deliverPowerToken,
  failOperation,
  isTokenLate,
  publishOperation,
  reverseOperation,
  settleOperation,
} from './transitions';

/** Without a webhook_first fault, an operation's first webhook follows the HTTP response. */
const FIRST_WEBHOOK_DELAY_MS = 2 * SECOND_MS;
const WRONG_AMOUNT_DIFFERENCE_KOBO = 100;
const SESSION_ID_DIGIT_COUNT = 30;

/** Skips a transition that no longer applies, as when a control call changed the status first. */
function applyTransition(
  state: SandboxState,
  operation: SandboxOperation,
  transition: Transition,
  webhookDelayMs: number,
): void {
  const isPending = operation.status === 'pending';
  switch (transition.type) {
    case 'stay_pending':
      publishOperation(state, operation, webhookDelayMs);
      break;
    case 'challenge':
      startChallenge(state, operation, webhookDelayMs);
      break;
    case 'succeed':
      if (isPending) settleOperation(state, operation, webhookDelayMs);
      break;
    case 'fail':
      if (isPending) failOperation(state, operation, transition.reason, webhookDelayMs);
      break;
    case 'reverse':
      if (operation.status === 'succeeded') reverseOperation(state, operation);
      break;
    case 'deliver_token':
      if (isTokenLate(operation)) deliverPowerToken(state, operation);
  }
}

export function createOperation(state: SandboxState, request: WireMoneyRequest): SandboxOperation {
  assertRequestAccepted(state, request);
  const targets = getTargets(state, request);
  const fault = takeFault(state, {
    call: request.kind,
    targets: [request.reference, ...targets],
    effects: OUTCOME_EFFECTS,
  });
  const effect = fault?.effect;
  const { first, later } = selectOutcome(state, request, fault);

  const operation: SandboxOperation = {
    ...request,
    status: 'pending',
    amountKobo: request.amountKobo + (effect === 'wrong_amount' ? WRONG_AMOUNT_DIFFERENCE_KOBO : 0),
    requestedAmountKobo: request.amountKobo,
    currency: effect === 'wrong_currency' ? 'USD' : 'NGN',
    targets,
    challengeUrl: null,
    failureReason: null,
    sessionId: request.kind === 'transfer' ? createRandomDigits(SESSION_ID_DIGIT_COUNT) : null,
    power: createPowerDelivery(request, effect === 'late_token' || later?.type === 'deliver_token'),
    createdAt: state.clock.now(),
  };
  storeOperation(state, operation);

  applyTransition(state, operation, first, effect === 'webhook_first' ? 0 : FIRST_WEBHOOK_DELAY_MS);
  if (later) scheduleJob(state, later.delayMs, () => applyTransition(state, operation, later, 0));
  return operation;
}
