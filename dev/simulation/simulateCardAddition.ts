import { CARD_FEE_KOBO, completeCardForm } from '../harness/builders/cards';
import { createCardNumber } from '../sandbox/testData';
import { injectRandomFault } from './faults';
import { interruptAfter } from './interruptions';
import type { SimulatedUser, Simulation } from './Simulation';

/** Pays the fee of a further card, and removes that card if it is added at once. */
export async function simulateCardAddition(
  simulation: Simulation,
  user: SimulatedUser,
  serial: number,
): Promise<void> {
  const { client, random, userId } = user;
  const cardNumber = createCardNumber('succeeds', { brand: 'visa', serial });
  const input = {
    formId: await completeCardForm(simulation.backend, user, { cardNumber }),
    feeKobo: CARD_FEE_KOBO,
  };
  simulation.journal.fundingCards.push({ userId, cardNumber });

  const fault = await injectRandomFault(simulation, random, [
    { call: 'charge', target: cardNumber },
    { call: 'card_activation', target: cardNumber },
  ]);
  if (fault === 'interruption') {
    await interruptAfter(random.drawInteger(0, 9), () => client.addCard(input));
  }
  if (fault === 'client_retry') {
    await client.addCard(input);
  }
  const { transaction, card } = await client.addCard(input);

  user.transactionIds.push(transaction.id);
  simulation.paymentFaults.push(fault);
  if (card) {
    await client.removeCard({ cardId: card.id });
  }
}
