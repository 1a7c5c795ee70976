import * as z from 'zod';
import { defineOperation } from '../api/defineOperation';
import {
  activityCursorSchema,
  activityFiltersSchema,
  activityPageSchema,
  monthSchema,
  monthSummarySchema,
} from './schemas';

export const activityOperations = {
  listTransactions: defineOperation({
    kind: 'read',
    input: activityFiltersSchema.extend({ cursor: activityCursorSchema.nullish() }),
    output: activityPageSchema,
  }),
  getMonthSummary: defineOperation({
    kind: 'read',
    input: z.object({ month: monthSchema }),
    output: monthSummarySchema,
  }),
};
