export const CARD_ERROR_CODES = [] as const;
