import * as z from 'zod';
import { idSchema, koboSchema, timestampSchema } from '../api/fields';
import { cardSchema } from '../cards/card';
import {
  FAILURE_REASONS,
  SOURCE_TYPES,
  TRANSACTION_EVENT_TYPES,
  TRANSACTION_STATUSES,
  TRANSACTION_TYPES,
} from './constants';

export const cardSnapshotSchema = cardSchema.pick({
  id: true,
  brand: true,
  last4: true,
  nickname: true,
});

/** What a Quote and its Transaction share: who is paid, how much, and from which source. */
export const paymentSchema = z.object({
  type: z.enum(TRANSACTION_TYPES),
  amountKobo: koboSchema,
  feeKobo: koboSchema,
  totalKobo: koboSchema,
  sourceType: z.enum(SOURCE_TYPES),
  /** The charged card, or a card_spend's issued card, as it was at the time of the payment. */
  card: cardSnapshotSchema.nullable(),
  /**
   * The account number, E.164 phone number, smartcard or meter number, or checkout id. It is `rail`
   * for top_up and cashback, the card's last4 for card_fee, and the merchant's name for card_spend.
   */
  target: z.string(),
  /** The account holder, customer or merchant, as the partner names them. */
  targetName: z.string().nullable(),
  /** The bank, whose id is its bankCode, or the biller, whose id is its slug. */
  provider: z.object({ id: z.string(), name: z.string() }).nullable(),
  plan: z.object({ id: z.string(), name: z.string() }).nullable(),
  meter: z.object({ type: z.enum(['prepaid', 'postpaid']), address: z.string() }).nullable(),
  note: z.string().nullable(),
  senderName: z.string().nullable(),
  merchantReference: z.string().nullable(),
  /** The user holds these points only while the Transaction's status is `success`. */
  cashbackPoints: z.int(),
  redeemedPoints: z.int(),
});

const transactionEventSchema = z.object({
  type: z.enum(TRANSACTION_EVENT_TYPES),
  createdAt: timestampSchema,
});

export const transactionSchema = paymentSchema.extend({
  id: idSchema,
  /** Increases with each change that the payment engine makes to these fields. */
  version: z.int(),
  status: z.enum(TRANSACTION_STATUSES),
  /** The reference on the receipt, such as `ALJ-3F9A61C07B2E`. */
  reference: z.string(),
  /** True once the total was taken from the source, even if it was returned afterwards. */
  isFunded: z.boolean(),
  /** True while the payment is pending beyond the polling window: "Still processing". */
  isDelayed: z.boolean(),
  /** The 3-D Secure page, while the charge waits for the user. */
  challengeUrl: z.string().nullable(),
  failureReason: z.enum(FAILURE_REASONS).nullable(),
  /** Where totalKobo was returned. Only a refund to the card can be pending. */
  refund: z
    .object({ destination: z.enum(['rail', 'card']), status: z.enum(['pending', 'completed']) })
    .nullable(),
  /** A transfer's NIP session ID, with which banks trace it. */
  sessionId: z.string().nullable(),
  /** A prepaid meter's 20 digits, to enter after keyChangeTokens, which are in entry order. */
  token: z.string().nullable(),
  keyChangeTokens: z.array(z.string()),
  /** Kilowatt-hours as a decimal string. */
  units: z.string().nullable(),
  isTokenPending: z.boolean(),
  /** Oldest first. */
  events: z.array(transactionEventSchema),
  disputeId: idSchema.nullable(),
  draftId: idSchema.nullable(),
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});

/** points is negative after the reversal of cashback that was already redeemed. */
export const balancesSchema = z.object({ railKobo: koboSchema, points: z.int() });

export const paymentResultSchema = z.object({
  transaction: transactionSchema,
  balances: balancesSchema,
});

export type CardSnapshot = z.infer<typeof cardSnapshotSchema>;
export type Payment = z.infer<typeof paymentSchema>;
export type Transaction = z.infer<typeof transactionSchema>;
export type Balances = z.infer<typeof balancesSchema>;
export type PaymentResult = z.infer<typeof paymentResultSchema>;
