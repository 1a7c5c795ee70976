import { openDispute } from '../harness/builders/support';
import { recordRefusal } from './recordRefusal';
import type { SimulatedUser, Simulation } from './Simulation';

const RECENT_TRANSACTION_COUNT = 4;

async function disputeRecentTransaction(user: SimulatedUser): Promise<void> {
  const { client, random } = user;
  const transactionId = random.drawItem(user.transactionIds.slice(-RECENT_TRANSACTION_COUNT));
  const { transaction } = await client.getTransaction({ transactionId });
  if (transaction.disputeId === null) {
    const kind = random.drawItem(['unauthorized', 'not_delivered'] as const);
    const { dispute } = await openDispute(user, transaction, { kind });
    user.openDisputes.push({ caseId: dispute.id, transactionId });
  }
}

async function resolveOldestDispute(
  { agent, journal }: Simulation,
  { random, openDisputes }: SimulatedUser,
): Promise<void> {
  const [dispute] = openDisputes;
  if (!dispute) {
    return;
  }
  if (random.drawBoolean(75)) {
    await agent.client.refundDispute({ caseId: dispute.caseId });
    journal.refundedTransactionIds.push(dispute.transactionId);
  } else {
    await agent.client.declineDispute({
      caseId: dispute.caseId,
      reason: 'The payment was delivered.',
    });
  }
  openDisputes.shift();
}

/** What a user and an agent do between two payments: freezes, disputes and refunds. */
export async function simulateAccountActions(
  simulation: Simulation,
  user: SimulatedUser,
): Promise<void> {
  const { client, random, card } = user;
  await recordRefusal(simulation, () => resolveOldestDispute(simulation, user));

  const { card: currentCard } = await client.getCardLimits({ cardId: card.id });
  if (currentCard.frozen) {
    await recordRefusal(simulation, () => client.unfreezeCard({ cardId: card.id }));
  } else if (random.drawBoolean(4)) {
    await client.freezeCard({ cardId: card.id });
  }

  if (user.transactionIds.length > 0 && random.drawBoolean(8)) {
    await recordRefusal(simulation, () => disputeRecentTransaction(user));
  }
}
