import { MINUTE_MS } from '../time/durations';

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_PAYEE_NAME_LENGTH = 60;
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

/** The target of a request for the user's own phone line. */
export const OWN_LINE_TARGET = 'self';

/** Each question, and the detail of the request that its answer supplies. */
export const QUESTION_FIELDS = {
  askBillKind: 'type',
  askRecipient: 'target',
  askPhoneNumber: 'target',
  askSmartcard: 'target',
  askMeter: 'target',
  askValidNumber: 'target',
  // Parameter of these two: name.
  askNumberOfName: 'target',
  askWhichMatch: 'target',
  askBank: 'provider',
  askNetwork: 'provider',
  askBiller: 'provider',
  askAmount: 'amount',
  // Parameter: minAmountKobo.
  askLargerAmount: 'amount',
  askPlan: 'plan',
  askOtherPlan: 'plan',
  askCard: 'card',
  askName: 'name',
  askTime: 'time',
  askNowOrLater: 'time',
} as const;

export type QuestionKey = keyof typeof QUESTION_FIELDS;

export const STATEMENT_KEYS = [
  'paymentDrafted',
  'freezeDrafted',
  'noCards',
  'alreadyFrozen',
  'memorySaved',
  'reminderSet',
  // Parameter: text.
  'reminderDue',
  // Parameter of these two: maxCount.
  'tooManyMemories',
  'tooManyReminders',
  // Parameter: balanceKobo.
  'balance',
  // Parameters: points, valueKobo.
  'points',
  // Parameters: totalKobo, and period or monthStart. The second also has paymentType or name.
  'spending',
  'spendingOn',
  'recentPayments',
  'noPayments',
  // These four have the Transaction in transactions.
  'paymentSucceeded',
  'paymentPending',
  'paymentFailed',
  'paymentReversed',
  'lastToken',
  'noToken',
  'cancelled',
  'pastedMessage',
  'confirmOnDraft',
  'greeting',
  'thanks',
  'reportOnReceipt',
  'restateRequest',
  'forgetInHub',
  'unrecognized',
] as const;

export type StatementKey = (typeof STATEMENT_KEYS)[number];
