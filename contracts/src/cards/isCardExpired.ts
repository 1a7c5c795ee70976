import { LAGOS_UTC_OFFSET_MS } from '../time/lagosCalendar';
import type { Card } from './card';

/** A card is valid until the end of its expiry month in Lagos. */
export function isCardExpired(
  card: Pick<Card, 'expiryMonth' | 'expiryYear'>,
  now: number,
): boolean {
  // Date.UTC counts months from 0, so expiryMonth selects the following month.
  return now >= Date.UTC(card.expiryYear, card.expiryMonth) - LAGOS_UTC_OFFSET_MS;
}
