export const ONE_TIME_CODE_LENGTH = 6;
export const CODE_RESEND_INTERVAL_SECONDS = 30;
export const RECOVERY_PHRASE_WORD_COUNT = 12;
export const MAX_USER_NAME_LENGTH = 60;
export const MAX_DEVICE_NAME_LENGTH = 60;
export const MAX_ESCALATION_REASON_LENGTH = 500;

export const RECOVERY_METHODS = ['none', 'contact', 'phrase'] as const;
/** Categories that the user can turn off. Security notifications are always sent. */
export const OPTIONAL_NOTIFICATION_CATEGORIES = ['payments', 'cases', 'points'] as const;

export type RecoveryMethod = (typeof RECOVERY_METHODS)[number];
export type OptionalNotificationCategory = (typeof OPTIONAL_NOTIFICATION_CATEGORIES)[number];
