export const CARD_BRANDS = ['verve', 'mastercard', 'visa'] as const;

export const MAX_FUNDING_CARD_COUNT = 10;
export const MAX_ISSUED_CARD_COUNT = 3;
export const MAX_CARD_COUNT = MAX_FUNDING_CARD_COUNT + MAX_ISSUED_CARD_COUNT;
export const MAX_NICKNAME_LENGTH = 24;
