import * as z from 'zod';
import { idSchema, koboSchema, timestampSchema } from '../api/fields';
import { paymentRequestSchema } from '../payments/paymentRequest';
import { cardSnapshotSchema } from '../payments/transaction';
import { assistantRequestSchema } from './assistantRequest';
import { ASSISTANT_PAYMENT_TYPES } from './constants';

const payeeSchema = z.object({
  type: z.enum(ASSISTANT_PAYMENT_TYPES),
  name: z.string().nullable(),
  /** An account number, an E.164 phone number, or a smartcard or meter number. */
  target: z.string(),
  provider: z.object({ slug: z.string(), name: z.string() }).nullable(),
});

const paymentDraftSchema = z.object({
  action: z.literal('payment'),
  payee: payeeSchema,
  amountKobo: koboSchema,
  planName: z.string().nullable(),
  /** The card of request.source. Null for the Rail, and when no source can pay. */
  card: cardSnapshotSchema.nullable(),
  /** The input for createQuote, without its draftId. */
  request: paymentRequestSchema,
});

const freezeDraftSchema = z.object({ action: z.literal('freeze'), card: cardSnapshotSchema });

const baseItemSchema = z.object({
  id: idSchema,
  /** The user's message. */
  text: z.string(),
  /** The cron expression of a recurring watch item, in Lagos time. */
  schedule: z.string().nullable(),
  createdAt: timestampSchema,
});

const memoryItemSchema = baseItemSchema.extend({
  kind: z.literal('memory'),
  /** payee is null for a note that has no number. */
  payload: z.object({ payee: payeeSchema.nullable() }),
});

const watchItemSchema = baseItemSchema.extend({
  kind: z.literal('watch'),
  payload: assistantRequestSchema.pick({
    type: true,
    name: true,
    target: true,
    providerSlug: true,
    amountKobo: true,
    dataMegabytes: true,
    remindAt: true,
  }),
});

const draftItemSchema = baseItemSchema.extend({
  kind: z.enum(['needs_confirm', 'action_done']),
  payload: z.discriminatedUnion('action', [paymentDraftSchema, freezeDraftSchema]),
  expiresAt: timestampSchema,
  /** Set while the payment is pending, and after it succeeds. */
  transactionId: idSchema.nullable(),
  completedAt: timestampSchema.nullable(),
});

export const assistantItemSchema = z.discriminatedUnion('kind', [
  memoryItemSchema,
  watchItemSchema,
  draftItemSchema,
]);

export type Payee = z.infer<typeof payeeSchema>;
export type PaymentDraft = z.infer<typeof paymentDraftSchema>;
export type MemoryItem = z.infer<typeof memoryItemSchema>;
export type WatchItem = z.infer<typeof watchItemSchema>;
export type DraftItem = z.infer<typeof draftItemSchema>;
export type AssistantItem = z.infer<typeof assistantItemSchema>;
