import * as z from 'zod';
import { failureReasonSchema } from './moneySchemas';

/** The body of a response by which the partner states that it did not act. */
export const refusalSchema = z.object({
  code: z.enum(['not_found', 'duplicate_reference', ...failureReasonSchema.options]),
});

export type RefusalCode = z.infer<typeof refusalSchema>['code'];

export function getRefusalStatus(code: RefusalCode): 404 | 409 | 422 {
  if (code === 'not_found') return 404;
  return code === 'duplicate_reference' ? 409 : 422;
}
