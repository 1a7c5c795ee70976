import { idSchema } from '@aljihu/contracts/schemas';
import * as z from 'zod';
import { identifierSchema, textSchema } from './fields';

export const identityRequestSchema = z.object({
  reference: identifierSchema,
  bvn: z.string().regex(/^\d{11}$/),
  selfieBase64: z.string().min(1).max(4_000_000),
});

export const identityCheckSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['pending', 'service_unavailable']) }),
  z.object({ status: z.literal('passed'), fullName: textSchema.min(1), fingerprint: idSchema }),
  z.object({ status: z.literal('failed'), reason: z.enum(['bvn_not_found', 'face_mismatch']) }),
]);
