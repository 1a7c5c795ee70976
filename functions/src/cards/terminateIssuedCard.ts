import { formatError } from '../api/formatError';
import type { CardDocument } from '../database/cardCollections';
import type { Dependencies } from '../dependencies';

/** It never rejects: terminateRemovedCards retries, and authorizeCardSpend declines until then. */
export async function terminateIssuedCard(
  { database, partner, logger }: Dependencies,
  card: CardDocument,
): Promise<void> {
  try {
    await partner.issuedCards.terminateCard(card.partnerToken);
    await database.cards.doc(card.id).update({ isTerminationPending: false });
  } catch (error) {
    logger.warn('card termination failed', { cardId: card.id, error: formatError(error) });
  }
}
