import { formatError } from '../api/formatError';
import type { CardDocument } from '../database/cardCollections';
import type { Dependencies } from '../dependencies';

/** Never rejects: authorizeCardSpend declines an inactive card even if the partner keeps it. */
export async function terminateIssuedCard(
  { partner, logger }: Dependencies,
  card: CardDocument,
): Promise<void> {
  try {
    await partner.issuedCards.terminateCard(card.partnerToken);
  } catch (error) {
    logger.error('card termination failed', { cardId: card.id, error: formatError(error) });
  }
}
