import * as z from 'zod';
import { idSchema, timestampSchema } from '../api/fields';
import { cardSchema } from '../cards/card';
import { transactionSchema } from '../payments/transaction';
import { DISPUTE_KINDS, UNRESOLVED_CASE_STATUSES } from './constants';

export const disputeKindSchema = z.enum(DISPUTE_KINDS);

export const disputeStatusSchema = z.enum([
  ...UNRESOLVED_CASE_STATUSES,
  'resolved_refund',
  'resolved_declined',
]);

const disputeEventSchema = z.object({
  status: disputeStatusSchema,
  /** An agent's text for the user. A decline always has one. */
  message: z.string().nullable(),
  createdAt: timestampSchema,
});

/** A case as its user sees it: no internal notes and no agent identities. */
const disputeSchema = z.object({
  id: idSchema,
  reference: z.string(),
  transactionId: idSchema,
  kind: disputeKindSchema,
  reason: z.string(),
  status: disputeStatusSchema,
  isResolved: z.boolean(),
  /** Oldest first. */
  history: z.array(disputeEventSchema),
  openedAt: timestampSchema,
});

export const disputeEntrySchema = z.object({
  dispute: disputeSchema,
  transaction: transactionSchema,
});

export const disputeDetailSchema = disputeEntrySchema.extend({
  /** The current state of the card that the dispute froze. Null if it froze none, or it is removed. */
  card: cardSchema.nullable(),
});

export type Dispute = z.infer<typeof disputeSchema>;
export type DisputeEntry = z.infer<typeof disputeEntrySchema>;
export type DisputeDetail = z.infer<typeof disputeDetailSchema>;
export type DisputeKind = Dispute['kind'];
export type DisputeStatus = Dispute['status'];
