import * as z from 'zod';
import { defineOperation } from '../api/defineOperation';
import { createFreeTextSchema, idSchema, koboSchema } from '../api/fields';
import { caseDetailSchema } from './caseDetail';
import {
  CASE_PAGE_SIZE,
  MAX_CASE_MESSAGE_LENGTH,
  MAX_CASE_NOTE_LENGTH,
  MAX_CASE_QUERY_LENGTH,
  MAX_DISPUTE_REASON_LENGTH,
  UNRESOLVED_CASE_STATUSES,
} from './constants';
import { disputeDetailSchema, disputeEntrySchema, disputeKindSchema } from './dispute';
import { caseCategorySchema, caseCursorSchema, caseSummarySchema } from './supportCase';

const caseIdSchema = z.object({ caseId: idSchema });
const messageSchema = createFreeTextSchema(MAX_CASE_MESSAGE_LENGTH).min(1);
const noteSchema = createFreeTextSchema(MAX_CASE_NOTE_LENGTH).min(1);
const caseListSchema = z.array(caseSummarySchema).max(CASE_PAGE_SIZE);

export const disputeOperations = {
  /** Like a freeze, it needs no prompt. A repeat with the same kind returns the first dispute. */
  openDispute: defineOperation({
    kind: 'write',
    input: z.object({
      transactionId: idSchema,
      kind: disputeKindSchema,
      reason: createFreeTextSchema(MAX_DISPUTE_REASON_LENGTH).min(1),
    }),
    output: disputeDetailSchema,
  }),

  getDispute: defineOperation({ kind: 'read', input: caseIdSchema, output: disputeDetailSchema }),

  /** Newest first. */
  listDisputes: defineOperation({
    kind: 'read',
    input: z.object({ cursor: caseCursorSchema.nullish() }),
    output: z.object({
      entries: z.array(disputeEntrySchema).max(CASE_PAGE_SIZE),
      nextCursor: caseCursorSchema.nullable(),
    }),
  }),
};

/** `message` and `reason` reach the user. `note` is internal. */
export const supportOperations = {
  /** Unresolved cases are listed oldest first, and resolved cases newest first. */
  listCases: defineOperation({
    kind: 'read',
    input: z.object({
      isResolved: z.boolean(),
      category: caseCategorySchema.nullish(),
      cursor: caseCursorSchema.nullish(),
    }),
    output: z.object({
      cases: caseListSchema,
      nextCursor: caseCursorSchema.nullable(),
      unresolvedCounts: z.record(caseCategorySchema, z.int()),
    }),
  }),

  /** query is a case reference, a receipt reference or a phone number. Newest first. */
  searchCases: defineOperation({
    kind: 'read',
    input: z.object({ query: z.string().max(MAX_CASE_QUERY_LENGTH) }),
    output: z.object({ cases: caseListSchema }),
  }),

  getCase: defineOperation({ kind: 'read', input: caseIdSchema, output: caseDetailSchema }),

  updateCaseStatus: defineOperation({
    kind: 'write',
    input: caseIdSchema.extend({
      status: z.enum(UNRESOLVED_CASE_STATUSES),
      message: messageSchema.nullish(),
    }),
    output: caseDetailSchema,
  }),

  addCaseNote: defineOperation({
    kind: 'write',
    input: caseIdSchema.extend({ note: noteSchema }),
    output: caseDetailSchema,
  }),

  refundDispute: defineOperation({
    kind: 'write',
    input: caseIdSchema.extend({ message: messageSchema.nullish() }),
    output: caseDetailSchema,
  }),

  declineDispute: defineOperation({
    kind: 'write',
    input: caseIdSchema.extend({ reason: messageSchema }),
    output: caseDetailSchema,
  }),

  /** reference is that of blockedStep, and amountKobo the amount that the partner confirmed. */
  recordPaymentOutcome: defineOperation({
    kind: 'write',
    input: caseIdSchema.extend({
      reference: z.string().min(1).max(128),
      outcome: z.enum(['success', 'failed']),
      amountKobo: koboSchema.min(1),
      token: z
        .string()
        .regex(/^\d{20}$/)
        .nullish(),
      note: noteSchema,
    }),
    output: caseDetailSchema,
  }),

  resolveDeviceCase: defineOperation({
    kind: 'write',
    input: caseIdSchema.extend({ decision: z.enum(['approve', 'reject']), note: noteSchema }),
    output: caseDetailSchema,
  }),

  /** Closes a payment or device case that needs no decision. */
  closeCase: defineOperation({
    kind: 'write',
    input: caseIdSchema.extend({ note: noteSchema }),
    output: caseDetailSchema,
  }),
};
