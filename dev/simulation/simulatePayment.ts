import type { OperationInput, Transaction } from '@aljihu/contracts';
import { createPaymentAttempt, getCardSource, RAIL_SOURCE } from '../harness/builders/payments';
import { drawPayment } from './drawPayment';
import { injectRandomFault, type Fault, type PartnerCall } from './faults';
import { interruptAfter } from './interruptions';
import { recordRefusal } from './recordRefusal';
import type { SimulatedUser, Simulation } from './Simulation';

type PaymentAttempt = OperationInput<'confirmPayment'>;

interface Confirmation {
  /** Null when the app would tell the user that nothing was paid. */
  transaction: Transaction | null;
  metFault: Fault | null;
}

/** A card payment has three commits and two sends, with a boundary on each side of each. */
const MAX_BOUNDARY_COUNT = 10;

async function confirmWithInterruption(
  simulation: Simulation,
  { client, random }: SimulatedUser,
  attempt: PaymentAttempt,
): Promise<Confirmation> {
  const boundaryCount = random.drawInteger(0, MAX_BOUNDARY_COUNT - 1);
  const isInterrupted = await interruptAfter(boundaryCount, () => client.confirmPayment(attempt));
  const { result } = await client.resolvePaymentAttempt(attempt);
  // A delayed copy of the request arrives after the lookup.
  await recordRefusal(simulation, () => client.confirmPayment(attempt));
  return {
    transaction: result?.transaction ?? null,
    metFault: isInterrupted ? 'interruption' : null,
  };
}

async function confirmAttempt(
  simulation: Simulation,
  user: SimulatedUser,
  attempt: PaymentAttempt,
  fault: Fault | null,
): Promise<Confirmation> {
  const { client, random } = user;
  if (fault === 'interruption') {
    return confirmWithInterruption(simulation, user, attempt);
  }
  if (fault === 'client_retry') {
    const concurrentCount = random.drawBoolean(15) ? 2 : 1;
    await Promise.all(
      Array.from({ length: concurrentCount }, () => client.confirmPayment(attempt)),
    );
  }
  return { transaction: (await client.confirmPayment(attempt)).transaction, metFault: fault };
}

export async function simulatePayment(
  simulation: Simulation,
  user: SimulatedUser,
  serial: number,
): Promise<void> {
  const { random, userId, card, cardNumber } = user;
  const { request, delivery } = await drawPayment(simulation, random, serial);
  const needsCard = request.type === 'top_up' || request.type === 'checkout';
  const usesCard = needsCard || (request.type !== 'cashback' && random.drawBoolean(60));
  const source = usesCard ? getCardSource(card) : RAIL_SOURCE;
  const attempt = await createPaymentAttempt(user, { ...request, source });

  const charge: PartnerCall | null = usesCard ? { call: 'charge', target: cardNumber } : null;
  const fault = await injectRandomFault(
    simulation,
    random,
    [charge, delivery].filter((call) => call !== null),
  );
  const { transaction, metFault } = await confirmAttempt(simulation, user, attempt, fault);

  simulation.journal.attempts.push({
    userId,
    idempotencyKey: attempt.idempotencyKey,
    deliveryTarget: delivery?.target ?? null,
    isReportedUnpaid: transaction === null,
  });
  if (transaction) {
    user.transactionIds.push(transaction.id);
    simulation.paymentFaults.push(metFault);
  }
}
