import {
  ApiError,
  MAX_FUNDING_CARD_COUNT,
  MAX_ISSUED_CARD_COUNT,
  type Card,
} from '@aljihu/contracts';
import type { CardDocument } from '../database/cardCollections';
import { requireOwnedDocument } from '../database/loadDocuments';

const MAX_CARD_COUNTS = { funding: MAX_FUNDING_CARD_COUNT, issued: MAX_ISSUED_CARD_COUNT };

/** A pending card, a removed card and another user's card all give `not_found`. */
export function requireActiveCard(card: CardDocument | undefined, userId: string): CardDocument {
  return requireOwnedDocument(card?.status === 'active' ? card : undefined, userId);
}

export function assertBelowMaxCardCount(cards: Card[], kind: Card['kind']): void {
  const maxCardCount = MAX_CARD_COUNTS[kind];
  if (cards.filter((card) => card.kind === kind).length >= maxCardCount) {
    throw new ApiError(
      'card_count_exceeded',
      `the user already has maxCardCount ${maxCardCount} cards of kind ${kind}`,
      { maxCardCount },
    );
  }
}

export function assertNoOpenDispute(card: Card): void {
  if (card.openDisputeIds.length > 0) {
    throw new ApiError(
      'card_disputed',
      `cardId ${card.id} has openDisputeIds ${card.openDisputeIds.join(', ')}`,
    );
  }
}
