import * as z from 'zod';
import { defineOperation } from '../api/defineOperation';
import { accountNumberSchema, createFreeTextSchema, emptySchema, idSchema } from '../api/fields';
import {
  BILL_KINDS,
  MAX_RECIPIENT_QUERY_LENGTH,
  MAX_WAIT_TIMEOUT_MS,
  PAYMENT_TYPES,
} from './constants';
import { INVITE_CODE_PATTERN } from './parseInviteCode';
import {
  bankSchema,
  billerSchema,
  checkoutSchema,
  customerSchema,
  planSchema,
  recipientSchema,
  repeatChipSchema,
} from './payees';
import {
  bankCodeSchema,
  billerSlugSchema,
  customerIdSchema,
  paymentRequestSchema,
} from './paymentRequest';
import { paymentOptionsSchema, quoteSchema } from './quote';
import {
  homeSummarySchema,
  pointsCursorSchema,
  pointsPageSchema,
  pointsSourceSchema,
  pointsSummarySchema,
} from './summaries';
import { paymentResultSchema, transactionSchema } from './transaction';

const paymentAttemptSchema = z.object({ quoteId: idSchema, idempotencyKey: z.uuid() });
const transactionIdSchema = z.object({ transactionId: idSchema });

export const paymentOperations = {
  getHomeSummary: defineOperation({ kind: 'read', input: emptySchema, output: homeSummarySchema }),

  /** For the top-up form, and for the other sources that Result offers after a decline. */
  getPaymentOptions: defineOperation({
    kind: 'read',
    input: z.object({ type: z.enum(PAYMENT_TYPES) }),
    output: paymentOptionsSchema,
  }),
  /** recipients holds the most recently paid first. */
  getSendForm: defineOperation({
    kind: 'read',
    input: emptySchema,
    output: paymentOptionsSchema.extend({
      recipients: z.array(recipientSchema),
      senderName: z.string().nullable(),
    }),
  }),
  /** Searches all past recipients by the start of a name, bank name or account number. */
  searchRecipients: defineOperation({
    kind: 'read',
    input: z.object({ query: createFreeTextSchema(MAX_RECIPIENT_QUERY_LENGTH) }),
    output: z.object({ recipients: z.array(recipientSchema) }),
  }),
  /** Apart from getSendForm, because only a new recipient needs it and the app can cache it. */
  listBanks: defineOperation({
    kind: 'write',
    input: emptySchema,
    output: z.object({ banks: z.array(bankSchema) }),
  }),
  resolveAccount: defineOperation({
    kind: 'write',
    input: z.object({ bankCode: bankCodeSchema, accountNumber: accountNumberSchema }),
    output: z.object({ accountName: z.string() }),
  }),
  getBillForm: defineOperation({
    kind: 'write',
    input: z.object({ kind: z.enum(BILL_KINDS) }),
    output: paymentOptionsSchema.extend({
      billers: z.array(billerSchema),
      recentPurchases: z.array(repeatChipSchema),
    }),
  }),
  listPlans: defineOperation({
    kind: 'write',
    input: z.object({ billerSlug: billerSlugSchema }),
    output: z.object({ plans: z.array(planSchema) }),
  }),
  validateCustomer: defineOperation({
    kind: 'write',
    input: z.object({ billerSlug: billerSlugSchema, customerId: customerIdSchema }),
    output: customerSchema,
  }),
  /** transaction is the caller's own pending or successful payment of this link. */
  getCheckout: defineOperation({
    kind: 'write',
    input: z.object({ checkoutId: idSchema }),
    output: paymentOptionsSchema.extend({
      checkout: checkoutSchema,
      transaction: transactionSchema.nullable(),
    }),
  }),

  createQuote: defineOperation({ kind: 'write', input: paymentRequestSchema, output: quoteSchema }),
  /** The Transaction's id is deriveUuid of userId and idempotencyKey, which the app relies on. */
  confirmPayment: defineOperation({
    kind: 'signedIdempotent',
    input: paymentAttemptSchema,
    output: paymentResultSchema,
  }),
  /** For a lost confirmPayment response. A null result is final: the quote is now cancelled. */
  resolvePaymentAttempt: defineOperation({
    kind: 'write',
    input: paymentAttemptSchema,
    output: z.object({ result: paymentResultSchema.nullable() }),
  }),
  getTransaction: defineOperation({
    kind: 'read',
    input: transactionIdSchema,
    output: paymentResultSchema,
  }),
  /** Returns as soon as the Transaction's version exceeds knownVersion, or after timeoutMs. */
  waitForTransaction: defineOperation({
    kind: 'read',
    input: transactionIdSchema.extend({
      knownVersion: z.int().min(0),
      timeoutMs: z.int().min(0).max(MAX_WAIT_TIMEOUT_MS),
    }),
    output: paymentResultSchema,
  }),
  /** Queries the partner now: "Check again", and the return from a 3-D Secure page. */
  refreshTransaction: defineOperation({
    kind: 'write',
    input: transactionIdSchema,
    output: paymentResultSchema,
  }),
  /** The payment continues if the challenge had already passed, so read the returned status. */
  cancelChallenge: defineOperation({
    kind: 'write',
    input: transactionIdSchema,
    output: paymentResultSchema,
  }),
  registerLiveActivity: defineOperation({
    kind: 'write',
    input: transactionIdSchema.extend({ activityToken: z.string().regex(/^[\w-]{1,512}$/) }),
    output: paymentResultSchema,
  }),

  getPointsSummary: defineOperation({
    kind: 'read',
    input: emptySchema,
    output: pointsSummarySchema,
  }),
  listPointsEntries: defineOperation({
    kind: 'read',
    input: z.object({
      source: pointsSourceSchema.nullish(),
      cursor: pointsCursorSchema.nullish(),
    }),
    output: pointsPageSchema,
  }),
  enterInviteCode: defineOperation({
    kind: 'write',
    input: z.object({ inviteCode: z.string().regex(INVITE_CODE_PATTERN) }),
    output: emptySchema,
  }),
};
