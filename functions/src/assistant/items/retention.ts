import { DAY_MS } from '@aljihu/contracts';

/** A one-time reminder outlives its time, so that a late tap on its notification still works. */
export const DUE_REMINDER_RETENTION_MS = 7 * DAY_MS;

/** A quote made just before a draft expires can still be confirmed, so deletion waits for it. */
export const UNCONFIRMED_DRAFT_RETENTION_MS = DAY_MS;

export const CONFIRMED_DRAFT_RETENTION_MS = 90 * DAY_MS;
