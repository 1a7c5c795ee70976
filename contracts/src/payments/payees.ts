import * as z from 'zod';
import { idSchema, koboSchema, timestampSchema } from '../api/fields';
import { BILL_KINDS } from './constants';
import { paymentSchema } from './transaction';

export const bankSchema = z.object({
  /** The NIP code. */
  bankCode: z.string(),
  slug: z.string(),
  name: z.string(),
  /** The 3-digit or 5-digit code in the NUBAN check digit, when the bank uses one. */
  checkCode: z.string().nullable(),
  /** True when account numbers are phone numbers without the leading zero. */
  usesPhoneNumbers: z.boolean(),
});

export const recipientSchema = z.object({
  bankCode: z.string(),
  bankName: z.string(),
  accountNumber: z.string(),
  accountName: z.string(),
  lastPaidAt: timestampSchema,
});

export const billerSchema = z.object({
  slug: z.string(),
  name: z.string(),
  minAmountKobo: koboSchema,
});

export const planSchema = z.object({
  planId: z.string(),
  name: z.string(),
  amountKobo: koboSchema,
  validityDays: z.int(),
  /** Set for a data plan, where 1 GB is 1024. */
  megabytes: z.number().nullable(),
});

export const customerSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('meter'),
    name: z.string(),
    meterType: z.enum(['prepaid', 'postpaid']),
    address: z.string(),
    minAmountKobo: koboSchema,
    arrearsKobo: koboSchema,
  }),
  z.object({
    kind: z.literal('smartcard'),
    name: z.string(),
    /** The current bouquet. */
    planId: z.string(),
    planName: z.string(),
    dueAt: timestampSchema,
    renewalAmountKobo: koboSchema,
  }),
]);

export const checkoutSchema = z.object({
  checkoutId: idSchema,
  status: z.enum(['open', 'paid', 'expired']),
  merchantName: z.string(),
  merchantReference: z.string(),
  amountKobo: koboSchema,
  expiresAt: timestampSchema,
});

/** The latest successful purchase of one kind for one phone, smartcard or meter. */
export const repeatChipSchema = paymentSchema
  .pick({ target: true, targetName: true, plan: true, amountKobo: true })
  .extend({ type: z.enum(BILL_KINDS), provider: paymentSchema.shape.provider.unwrap() });

export type Bank = z.infer<typeof bankSchema>;
export type Recipient = z.infer<typeof recipientSchema>;
export type Biller = z.infer<typeof billerSchema>;
export type Plan = z.infer<typeof planSchema>;
export type Customer = z.infer<typeof customerSchema>;
export type Checkout = z.infer<typeof checkoutSchema>;
export type RepeatChip = z.infer<typeof repeatChipSchema>;
