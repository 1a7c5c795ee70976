import * as z from 'zod';
import { idSchema, koboSchema, timestampSchema } from '../api/fields';
import { CASE_CATEGORIES, DISPUTE_KINDS, PAYMENT_CASE_KINDS } from './constants';
import { disputeStatusSchema } from './dispute';

export const caseCategorySchema = z.enum(CASE_CATEGORIES);

const caseStatusSchema = z.enum([
  ...disputeStatusSchema.options,
  'resolved_device_approved',
  'resolved_device_rejected',
  'resolved_outcome_success',
  'resolved_outcome_failed',
  'resolved_closed',
]);

const agentSchema = z.object({ id: z.string(), email: z.string() });

const caseEventSchema = z.object({
  status: caseStatusSchema,
  /** Text for the user. Only a dispute's events have it. */
  message: z.string().nullable(),
  /** Null for the event that opened the case. */
  agent: agentSchema.nullable(),
  createdAt: timestampSchema,
});

const caseNoteSchema = z.object({
  text: z.string(),
  agent: agentSchema,
  createdAt: timestampSchema,
});

export const caseSummarySchema = z.object({
  id: idSchema,
  /** The short identifier that users quote, such as `CS-4F0A91C2`. */
  reference: z.string(),
  category: caseCategorySchema,
  kind: z.enum([...DISPUTE_KINDS, 'device_escalation', ...PAYMENT_CASE_KINDS]),
  status: caseStatusSchema,
  isResolved: z.boolean(),
  /** The user's reason, or the engine's description of the fault. */
  description: z.string(),
  amountKobo: koboSchema.nullable(),
  openedAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** A case as agents see it. Wallet operations return a Dispute instead. */
export const supportCaseSchema = caseSummarySchema.extend({
  history: z.array(caseEventSchema),
  notes: z.array(caseNoteSchema),
});

export const caseCursorSchema = caseSummarySchema.pick({ openedAt: true, id: true });

export type CaseCursor = z.infer<typeof caseCursorSchema>;
export type SupportCase = z.infer<typeof supportCaseSchema>;
export type CaseSummary = z.infer<typeof caseSummarySchema>;
export type CaseCategory = SupportCase['category'];
export type CaseKind = SupportCase['kind'];
export type CaseStatus = SupportCase['status'];
export type PaymentCaseKind = (typeof PAYMENT_CASE_KINDS)[number];
