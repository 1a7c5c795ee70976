export const CARD_BRANDS = ['verve', 'mastercard', 'visa'] as const;

export const MAX_FUNDING_CARD_COUNT = 10;
export const MAX_ISSUED_CARD_COUNT = 3;
export const MAX_CARD_COUNT = MAX_FUNDING_CARD_COUNT + MAX_ISSUED_CARD_COUNT;
export const MAX_NICKNAME_LENGTH = 24;

export const BVN_DIGIT_COUNT = 11;
/** About 750 KB of JPEG, several times the size of the app's 640-pixel selfie. */
export const MAX_SELFIE_BASE64_LENGTH = 1_000_000;
