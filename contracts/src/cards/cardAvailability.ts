import { LAGOS_UTC_OFFSET_MS } from '../time/lagosCalendar';
import type { Card } from './card';

type CardUnavailableReason = 'issued' | 'expired' | 'frozen';

/** A card is valid until the end of its expiry month in Lagos. */
export function isCardExpired(
  card: Pick<Card, 'expiryMonth' | 'expiryYear'>,
  now: number,
): boolean {
  // Date.UTC counts months from 0, so expiryMonth selects the following month.
  return now >= Date.UTC(card.expiryYear, card.expiryMonth) - LAGOS_UTC_OFFSET_MS;
}

/** Returns the reason why the card cannot be a payment's source, or null if it can. */
export function getCardUnavailableReason(card: Card, now: number): CardUnavailableReason | null {
  if (card.kind === 'issued') {
    return 'issued';
  }
  if (isCardExpired(card, now)) {
    return 'expired';
  }
  return card.frozen ? 'frozen' : null;
}
