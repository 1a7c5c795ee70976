import { FAILURE_REASONS } from '@aljihu/contracts';
import { accountNumberSchema, koboSchema } from '@aljihu/contracts/schemas';
import * as z from 'zod';
import {
  currencySchema,
  identifierSchema,
  pageUrlSchema,
  returnUrlSchema,
  textSchema,
} from './fields';

export const moneyKindSchema = z.enum([
  'charge',
  'refund',
  'transfer',
  'bill',
  'checkout_payment',
  'card_activation',
]);

export const moneyStatusSchema = z.enum(['pending', 'succeeded', 'failed', 'reversed']);

// hold_released describes a card authorization, which is not a money operation.
export const failureReasonSchema = z.enum(FAILURE_REASONS).exclude(['hold_released']);

const baseRequestSchema = z.object({ reference: identifierSchema, amountKobo: koboSchema });

export const moneyRequestSchema = z.discriminatedUnion('kind', [
  baseRequestSchema.extend({
    kind: z.literal('charge'),
    cardToken: identifierSchema,
    returnUrl: returnUrlSchema.describe('Where a finished 3-D Secure page redirects.'),
  }),
  baseRequestSchema.extend({ kind: z.literal('refund'), chargeReference: identifierSchema }),
  baseRequestSchema.extend({
    kind: z.literal('transfer'),
    bankCode: identifierSchema,
    accountNumber: accountNumberSchema,
    senderName: textSchema,
    note: textSchema.nullable(),
  }),
  baseRequestSchema.extend({
    kind: z.literal('bill'),
    billerSlug: identifierSchema,
    customerId: identifierSchema,
    planId: identifierSchema.nullable(),
  }),
  baseRequestSchema.extend({ kind: z.literal('checkout_payment'), checkoutId: identifierSchema }),
  baseRequestSchema.extend({ kind: z.literal('card_activation'), cardToken: identifierSchema }),
]);

const powerSchema = z.object({
  meterType: z.enum(['prepaid', 'postpaid']),
  token: textSchema
    .nullable()
    .describe('As the biller wrote it: 20 digits, grouped or labelled, or "" or "N/A" while late.'),
  keyChangeTokens: z.array(textSchema).max(4),
  units: textSchema.nullable(),
});

const baseOperationSchema = baseRequestSchema.extend({
  kind: moneyKindSchema,
  currency: currencySchema,
});

export const moneyOperationSchema = z.discriminatedUnion('status', [
  baseOperationSchema.extend({
    status: z.literal('pending'),
    challengeUrl: pageUrlSchema.nullable(),
  }),
  baseOperationSchema.extend({
    status: z.literal('succeeded'),
    sessionId: identifierSchema.nullable(),
    power: powerSchema.nullable(),
  }),
  baseOperationSchema.extend({
    status: z.literal('failed'),
    // An unrecognized reason must not leave a failed operation pending.
    reason: failureReasonSchema.catch('processing_failed'),
  }),
  baseOperationSchema.extend({ status: z.literal('reversed') }),
]);

export type WireMoneyRequest = z.infer<typeof moneyRequestSchema>;
export type WirePower = z.infer<typeof powerSchema>;
export type WireOperation = z.infer<typeof moneyOperationSchema>;
