import type { Card } from '@aljihu/contracts';
import {
  answerAuthorizationRequest,
  createAuthorizationRequest,
} from '../harness/builders/cardSpend';
import type { Random } from './createRandom';
import { drawAmountKobo } from './drawPayment';
import type { Simulation } from './Simulation';

const SPEND_FAULTS = [
  null,
  null,
  null,
  'webhook_duplicated',
  'webhook_dropped',
  'timeout_after',
] as const;

/** It takes from the sandbox's one webhook queue, so it must not run concurrently with other work. */
export async function simulateCardSpend(
  simulation: Simulation,
  random: Random,
  card: Card,
): Promise<void> {
  const { backend, delayedFaults, paymentFaults, refusalCodes } = simulation;
  const request = await createAuthorizationRequest(backend, card, {
    amountKobo: drawAmountKobo(random),
  });
  const fault = random.drawItem(SPEND_FAULTS);

  if (fault === 'webhook_duplicated' || fault === 'timeout_after') {
    await backend.deliverWebhook(request);
  }
  if (fault === 'timeout_after') {
    await backend.sandbox.answerAuthorization(request.reference, null);
  } else {
    await answerAuthorizationRequest(backend, request);
  }
  if (fault === 'webhook_dropped') {
    delayedFaults.set(request.reference, fault);
  }

  const holds = await backend.database.transactions
    .where('partnerReferences', 'array-contains', request.reference)
    .get();
  if (holds.empty) {
    refusalCodes.push('authorization_declined');
  } else {
    paymentFaults.push(fault);
  }
}
