import * as z from 'zod';
import { profileSchema } from '../access/schemas';
import { koboSchema, timestampSchema } from '../api/fields';
import { cardSchema } from '../cards/card';
import { transactionSchema } from '../payments/transaction';
import { MAX_CASE_TRANSACTION_COUNT } from './constants';
import { supportCaseSchema } from './supportCase';

const caseCustomerSchema = profileSchema
  .omit({ inviteCode: true, notificationPreferences: true })
  .extend({ lockedAt: timestampSchema.nullable(), railKobo: koboSchema });

const partnerStepSchema = z.object({
  name: z.enum(['funding', 'fulfillment', 'refund']),
  status: z.enum(['waiting', 'pending', 'succeeded', 'failed', 'reversed']),
  reference: z.string(),
  amountKobo: koboSchema,
});

const caseDeviceSchema = z.object({
  name: z.string(),
  status: z.enum(['pending', 'trusted', 'revoked']),
  requestCode: z.string().nullable(),
  supportApprovalEffectiveAt: timestampSchema.nullable(),
  /** False once an agent, a trusted device or recovery has decided the request. */
  isAwaitingDecision: z.boolean(),
  createdAt: timestampSchema,
});

/** A case with the current state of every record that it refers to. */
export const caseDetailSchema = z.object({
  supportCase: supportCaseSchema,
  customer: caseCustomerSchema.nullable(),
  transaction: transactionSchema.nullable(),
  steps: z.array(partnerStepSchema),
  /** The step whose confirmed outcome an agent must record. */
  blockedStep: partnerStepSchema.nullable(),
  card: cardSchema.nullable(),
  device: caseDeviceSchema.nullable(),
  /** The customer's latest payments, newest first: evidence of fraud, or of a caller's identity. */
  latestTransactions: z.array(transactionSchema).max(MAX_CASE_TRANSACTION_COUNT),
});

export type CaseDetail = z.infer<typeof caseDetailSchema>;
export type CaseCustomer = z.infer<typeof caseCustomerSchema>;
export type CaseDevice = z.infer<typeof caseDeviceSchema>;
export type PartnerStep = z.infer<typeof partnerStepSchema>;
