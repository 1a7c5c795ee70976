import type { Card, CardBrand } from './card';

export const CARD_BRAND_NAMES: Record<CardBrand, string> = {
  verve: 'Verve',
  mastercard: 'Mastercard',
  visa: 'Visa',
};

/** Returns, for example, "Verve •••• 4081". */
export function formatCardLabel(card: Pick<Card, 'brand' | 'last4'>): string {
  return `${CARD_BRAND_NAMES[card.brand]} •••• ${card.last4}`;
}
