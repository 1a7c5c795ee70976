import * as z from 'zod';
import { DISPUTE_KINDS, UNRESOLVED_CASE_STATUSES } from './constants';

export const disputeKindSchema = z.enum(DISPUTE_KINDS);

export const disputeStatusSchema = z.enum([
  ...UNRESOLVED_CASE_STATUSES,
  'resolved_refund',
  'resolved_declined',
]);

export type DisputeKind = z.infer<typeof disputeKindSchema>;
export type DisputeStatus = z.infer<typeof disputeStatusSchema>;
