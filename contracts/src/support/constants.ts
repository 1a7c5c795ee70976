export const DISPUTE_KINDS = ['unauthorized', 'not_delivered'] as const;

/** Cases that the payment engine and reconciliation open. */
export const PAYMENT_CASE_KINDS = [
  'stuck_payment',
  'amount_mismatch',
  'success_after_failure',
  'reconciliation_difference',
] as const;

export const CASE_CATEGORIES = ['disputes', 'devices', 'payments'] as const;

export const UNRESOLVED_CASE_STATUSES = ['open', 'investigating'] as const;

export const MAX_DISPUTE_REASON_LENGTH = 500;
/** Maximum length of an agent's message to the user. */
export const MAX_CASE_MESSAGE_LENGTH = 500;
export const MAX_CASE_NOTE_LENGTH = 1000;

// These two maximums keep a case below Firestore's document size limit of 1 MiB.
export const MAX_CASE_NOTE_COUNT = 100;
export const MAX_CASE_UPDATE_COUNT = 50;

export const CASE_PAGE_SIZE = 20;
export const MAX_CASE_TRANSACTION_COUNT = 5;
export const MAX_CASE_QUERY_LENGTH = 40;
