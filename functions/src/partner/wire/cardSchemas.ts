import { CARD_BRANDS } from '@aljihu/contracts';
import { idSchema, koboSchema } from '@aljihu/contracts/schemas';
import * as z from 'zod';
import { currencySchema, identifierSchema, textSchema } from './fields';

export const cardSchema = z.object({
  cardToken: identifierSchema,
  last4: z.string().regex(/^\d{4}$/),
  brand: z.enum(CARD_BRANDS),
  expiryMonth: z.int().min(1).max(12),
  expiryYear: z.int().min(2000).max(2199),
});

export const cardFormSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['open', 'cancelled', 'expired']) }),
  z.object({
    status: z.literal('completed'),
    card: cardSchema.extend({
      bankName: textSchema,
      countryCode: z.string().length(2),
      isReusable: z.boolean(),
      fingerprint: idSchema,
    }),
  }),
]);

export const authorizationSchema = z.object({
  authorizationId: idSchema,
  status: z.enum(['requested', 'approved', 'declined', 'settled', 'released']),
  cardToken: identifierSchema,
  merchantName: textSchema,
  amountKobo: koboSchema,
  currency: currencySchema,
});
