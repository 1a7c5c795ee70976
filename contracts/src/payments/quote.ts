import * as z from 'zod';
import { idSchema, koboSchema, timestampSchema } from '../api/fields';
import { SOURCE_UNAVAILABLE_REASONS } from './constants';
import { cardSnapshotSchema, paymentSchema, transactionSchema } from './transaction';

const unavailableReasonSchema = z.enum(SOURCE_UNAVAILABLE_REASONS).nullable();

/** Outside a Quote, unavailableReason ignores the amount: see getSourceUnavailableReason. */
const sourceOptionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('rail'),
    balanceKobo: koboSchema,
    unavailableReason: unavailableReasonSchema,
  }),
  z.object({
    type: z.literal('card'),
    card: cardSnapshotSchema,
    perTxnLimitKobo: koboSchema,
    remainingTodayKobo: koboSchema,
    unavailableReason: unavailableReasonSchema,
  }),
]);

/** What every payment form needs: the Rail, then each funding card, and the amount limits. */
export const paymentOptionsSchema = z.object({
  sources: z.array(sourceOptionSchema),
  minAmountKobo: koboSchema,
  /** The most that the tier, the Rail maximum and the device restriction allow now. */
  maxAmountKobo: koboSchema,
});

export const quoteSchema = paymentSchema.extend({
  id: idSchema,
  expiresAt: timestampSchema,
  /** A pending payment to this target, or a success of this amount in the last 10 minutes. */
  duplicate: transactionSchema
    .pick({ id: true, status: true, amountKobo: true, createdAt: true })
    .nullable(),
  /** Each source, with its usability for totalKobo. Empty for `cashback`. */
  sources: z.array(sourceOptionSchema),
});

export type SourceOption = z.infer<typeof sourceOptionSchema>;
export type PaymentOptions = z.infer<typeof paymentOptionsSchema>;
export type Quote = z.infer<typeof quoteSchema>;
