import { ApiError, HOUR_MS } from '@aljihu/contracts';
import { consumeRateLimit, type RateLimit } from '../api/consumeRateLimit';
import type { WalletContext } from '../api/context';
import type { CardDocument } from '../database/cardCollections';
import { assertDeviceUnrestricted } from '../devices/assertDeviceUnrestricted';
import { loadActiveCard } from './loadCards';

const REVEAL_RATE_LIMIT: RateLimit = { name: 'cardReveal', maxRequestCount: 30, windowMs: HOUR_MS };

/** Returns the card if the calling device may see its PIN and details. */
export async function loadRevealableCard(
  context: WalletContext,
  cardId: string,
): Promise<CardDocument> {
  const { userId, clock } = context;
  assertDeviceUnrestricted(await context.getDevice(), clock.now());
  const [card] = await Promise.all([
    loadActiveCard(context, cardId),
    consumeRateLimit(context, REVEAL_RATE_LIMIT, userId),
  ]);
  if (card.kind !== 'issued') {
    throw new ApiError('card_not_issued', `cardId ${cardId} has kind ${card.kind}`);
  }
  return card;
}
