import * as z from 'zod';
import { idSchema, koboSchema, timestampSchema } from '../api/fields';
import { CARD_BRANDS } from './constants';

export const cardSchema = z.object({
  id: idSchema,
  kind: z.enum(['funding', 'issued']),
  brand: z.enum(CARD_BRANDS),
  last4: z.string(),
  /** Null for an issued card. */
  bankName: z.string().nullable(),
  /** 1 to 12. */
  expiryMonth: z.int(),
  /** Four digits. */
  expiryYear: z.int(),
  nickname: z.string().nullable(),
  frozen: z.boolean(),
  /** While it is not empty, the card cannot be unfrozen or removed. */
  openDisputeIds: z.array(idSchema),
  perTxnLimitKobo: koboSchema,
  dailyLimitKobo: koboSchema,
  addedAt: timestampSchema,
});

export type Card = z.infer<typeof cardSchema>;
export type CardBrand = Card['brand'];
