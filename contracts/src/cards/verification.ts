import * as z from 'zod';
import { timestampSchema } from '../api/fields';

export const kycStatusSchema = z.enum(['none', 'pending', 'verified', 'failed']);

export const verificationSchema = z.object({
  kycStatus: kycStatusSchema,
  /** The latest check's failure. `service_unavailable` uses no attempt. */
  failureReason: z
    .enum(['bvn_not_found', 'face_mismatch', 'bvn_in_use', 'service_unavailable'])
    .nullable(),
  remainingAttemptCount: z.int(),
  /** When remainingAttemptCount is 0, the time at which the attempts are restored. */
  retryAt: timestampSchema.nullable(),
  verifiedName: z.string().nullable(),
});

export type KycStatus = z.infer<typeof kycStatusSchema>;
export type Verification = z.infer<typeof verificationSchema>;
export type VerificationFailureReason = NonNullable<Verification['failureReason']>;
