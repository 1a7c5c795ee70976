import { BILL_KINDS } from '@aljihu/contracts';
import { koboSchema, timestampSchema } from '@aljihu/contracts/schemas';
import * as z from 'zod';
import { currencySchema, identifierSchema, textSchema } from './fields';

export const bankSchema = z.object({
  bankCode: identifierSchema,
  slug: identifierSchema,
  name: textSchema,
  checkCode: z
    .string()
    .regex(/^(\d{3}|\d{5})$/)
    .nullable(),
  usesPhoneNumbers: z.boolean(),
});

export const accountResolutionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('resolved'), accountName: textSchema.min(1) }),
  z.object({ status: z.enum(['not_found', 'bank_unavailable']) }),
]);

export const billerSchema = z.object({
  slug: identifierSchema,
  name: textSchema,
  kinds: z.array(z.enum(BILL_KINDS)).max(4),
  minAmountKobo: koboSchema,
});

export const planSchema = z.object({
  planId: identifierSchema,
  name: textSchema,
  amountKobo: koboSchema,
  validityDays: z.int().positive(),
  megabytes: z.int().positive().nullable(),
});

const customerSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('meter'),
    name: textSchema,
    meterType: z.enum(['prepaid', 'postpaid']),
    address: textSchema,
    minAmountKobo: koboSchema,
    arrearsKobo: koboSchema,
  }),
  z.object({
    kind: z.literal('smartcard'),
    name: textSchema,
    planId: identifierSchema,
    planName: textSchema,
    dueAt: timestampSchema,
    renewalAmountKobo: koboSchema,
  }),
]);

export const customerValidationSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('valid'), customer: customerSchema }),
  z.object({ status: z.enum(['not_found', 'biller_unavailable']) }),
]);

export const checkoutSchema = z.object({
  checkoutId: identifierSchema,
  status: z.enum(['open', 'paid', 'expired']),
  merchantName: textSchema,
  merchantReference: textSchema,
  amountKobo: koboSchema,
  currency: currencySchema,
  expiresAt: timestampSchema,
});
