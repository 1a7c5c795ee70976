import * as z from 'zod';
import {
  accountNumberSchema,
  createFreeTextSchema,
  idSchema,
  koboSchema,
  phoneNumberSchema,
} from '../api/fields';
import { MAX_NOTE_LENGTH } from './constants';
import { CUSTOMER_ID_PATTERN } from './parseCustomerId';

const MAX_REDEEMED_POINTS = 10_000_000;

export const bankCodeSchema = z.string().regex(/^\d{6}$/);
export const billerSlugSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,31}$/);
export const customerIdSchema = z.string().regex(CUSTOMER_ID_PATTERN);
export const planIdSchema = z.string().regex(/^[\w.-]{1,64}$/);

const paymentSourceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('rail') }),
  z.object({ type: z.literal('card'), cardId: idSchema }),
]);

const baseRequestSchema = z.object({
  /** When omitted, the server applies selectDefaultSource. A `cashback` request ignores it. */
  source: paymentSourceSchema.nullish(),
  /** The assistant draft that the payment completes. */
  draftId: idSchema.nullish(),
});

export const paymentRequestSchema = z.discriminatedUnion('type', [
  baseRequestSchema.extend({
    type: z.literal('transfer'),
    bankCode: bankCodeSchema,
    accountNumber: accountNumberSchema,
    amountKobo: koboSchema,
    note: createFreeTextSchema(MAX_NOTE_LENGTH).nullish(),
  }),
  baseRequestSchema.extend({
    type: z.literal('airtime'),
    billerSlug: billerSlugSchema,
    customerId: phoneNumberSchema,
    amountKobo: koboSchema,
  }),
  baseRequestSchema.extend({
    type: z.literal('data'),
    billerSlug: billerSlugSchema,
    customerId: phoneNumberSchema,
    planId: planIdSchema,
  }),
  baseRequestSchema.extend({
    type: z.literal('cable'),
    billerSlug: billerSlugSchema,
    customerId: customerIdSchema,
    /** When omitted, the smartcard's current bouquet is renewed. */
    planId: planIdSchema.nullish(),
  }),
  baseRequestSchema.extend({
    type: z.literal('power'),
    billerSlug: billerSlugSchema,
    customerId: customerIdSchema,
    amountKobo: koboSchema,
  }),
  baseRequestSchema.extend({ type: z.literal('checkout'), checkoutId: idSchema }),
  baseRequestSchema.extend({ type: z.literal('top_up'), amountKobo: koboSchema }),
  baseRequestSchema.extend({
    type: z.literal('cashback'),
    points: z.int().min(0).max(MAX_REDEEMED_POINTS),
  }),
]);

export type PaymentSource = z.infer<typeof paymentSourceSchema>;
export type PaymentRequest = z.infer<typeof paymentRequestSchema>;
