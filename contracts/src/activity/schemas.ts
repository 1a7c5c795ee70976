import * as z from 'zod';
import { createFreeTextSchema, idSchema, koboSchema } from '../api/fields';
import { TRANSACTION_STATUSES, TRANSACTION_TYPES } from '../payments/constants';
import { transactionSchema } from '../payments/transaction';
import { MAX_SEARCH_TEXT_LENGTH } from './constants';

/** A Lagos calendar month, as `YYYY-MM`. */
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** A Transaction must satisfy every filter that is set. */
export const activityFiltersSchema = z.object({
  searchText: createFreeTextSchema(MAX_SEARCH_TEXT_LENGTH).nullish(),
  type: z.enum(TRANSACTION_TYPES).nullish(),
  status: z.enum(TRANSACTION_STATUSES).nullish(),
  source: z
    .discriminatedUnion('type', [
      z.object({ type: z.enum(['rail', 'points']) }),
      z.object({ type: z.literal('card'), cardId: idSchema }),
    ])
    .nullish(),
  /** These two are Lagos days, as `YYYY-MM-DD`, and both are included. */
  fromDay: z.iso.date().nullish(),
  toDay: z.iso.date().nullish(),
});

export const activityCursorSchema = transactionSchema.pick({ createdAt: true, id: true });

/** The successful Transactions of one month. */
export const monthSummarySchema = z.object({
  month: monthSchema,
  /** Top-ups and redeemed points. */
  addedKobo: koboSchema,
  spentKobo: koboSchema,
  /** Largest first. The totals sum to spentKobo. */
  spending: z.array(z.object({ type: z.enum(TRANSACTION_TYPES), totalKobo: koboSchema })),
});

export const activityPageSchema = z.object({
  /** Newest first. A page of a search can be short or empty although nextCursor is set. */
  transactions: z.array(transactionSchema),
  nextCursor: activityCursorSchema.nullable(),
  /** Set on the first page, so that Activity opens with one call. */
  currentMonth: monthSummarySchema.nullable(),
});

export type ActivityFilters = z.infer<typeof activityFiltersSchema>;
export type ActivityCursor = z.infer<typeof activityCursorSchema>;
export type ActivityPage = z.infer<typeof activityPageSchema>;
export type MonthSummary = z.infer<typeof monthSummarySchema>;
