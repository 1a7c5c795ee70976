import * as z from 'zod';

export const kycStatusSchema = z.enum(['none', 'pending', 'verified', 'failed']);

export type KycStatus = z.infer<typeof kycStatusSchema>;
