export const CARD_ERROR_CODES = [
  // Parameter: maxCardCount.
  'card_count_exceeded',
  'card_form_incomplete',
  'card_already_added',
  'card_foreign',
  'card_not_reusable',
  'card_past_expiry',
  'card_fee_changed',
  'card_disputed',
  'card_not_issued',
  // Parameter of the next four: boundKobo.
  'limit_below_minimum',
  'limit_above_maximum',
  'limit_requires_verification',
  'limit_above_daily_limit',
  'limit_not_lowered',
  'verification_required',
  // Parameter: retryAt.
  'verification_attempts_exhausted',
] as const;
