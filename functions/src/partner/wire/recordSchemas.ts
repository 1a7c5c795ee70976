import { koboSchema, timestampSchema } from '@aljihu/contracts/schemas';
import * as z from 'zod';
import { authorizationSchema } from './cardSchemas';
import { currencySchema, identifierSchema } from './fields';
import { moneyKindSchema, moneyStatusSchema } from './moneySchemas';

export const RECORD_PAGE_SIZE = 100;

const baseRecordSchema = z.object({
  reference: identifierSchema,
  amountKobo: koboSchema,
  currency: currencySchema,
  updatedAt: timestampSchema,
});

const recordSchema = z.discriminatedUnion('kind', [
  baseRecordSchema.extend({ kind: moneyKindSchema, status: moneyStatusSchema }),
  baseRecordSchema.extend({
    kind: z.literal('card_authorization'),
    status: authorizationSchema.shape.status,
  }),
]);

export const recordPageSchema = z.object({
  records: z.array(recordSchema).max(RECORD_PAGE_SIZE),
  nextCursor: identifierSchema.nullable(),
});
