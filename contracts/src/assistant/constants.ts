import { MINUTE_MS } from '../time/durations';

export const MAX_MESSAGE_LENGTH = 1000;
export const DRAFT_LIFETIME_MS = 15 * MINUTE_MS;

export const ASSISTANT_PAYMENT_TYPES = ['transfer', 'airtime', 'data', 'cable', 'power'] as const;

export type AssistantPaymentType = (typeof ASSISTANT_PAYMENT_TYPES)[number];

export const SPENDING_PERIODS = [
  'today',
  'yesterday',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;

export type SpendingPeriod = (typeof SPENDING_PERIODS)[number];
