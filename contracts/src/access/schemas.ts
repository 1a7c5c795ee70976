import * as z from 'zod';
import { idSchema, languageSchema, phoneNumberSchema, timestampSchema } from '../api/fields';
import { kycStatusSchema } from '../cards/verification';
import { RECOVERY_METHODS } from './constants';

export const notificationPreferencesSchema = z.object({
  payments: z.boolean(),
  cases: z.boolean(),
  points: z.boolean(),
});

export const profileSchema = z.object({
  id: idSchema,
  phone: phoneNumberSchema,
  name: z.string().nullable(),
  language: languageSchema,
  kycStatus: kycStatusSchema,
  recoveryMethod: z.enum(RECOVERY_METHODS),
  inviteCode: z.string(),
  notificationPreferences: notificationPreferencesSchema,
  createdAt: timestampSchema,
});

export const pushTokenSchema = z.object({
  provider: z.enum(['fcm', 'apns']),
  value: z.string().regex(/^[\w:.-]{1,1024}$/),
});

/** A trusted device, or a pending one with its approval request, as its owner sees it. */
export const deviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  status: z.enum(['pending', 'trusted']),
  isCurrent: z.boolean(),
  createdAt: timestampSchema,
  lastSeenAt: timestampSchema,
  /** Null once the restriction has ended. */
  restrictedUntil: timestampSchema.nullable(),
  approval: z
    .object({
      requestCode: z.string(),
      requestedAt: timestampSchema,
      supportApprovalEffectiveAt: timestampSchema.nullable(),
    })
    .nullable(),
});

export const trustedSignInSchema = z.object({
  status: z.literal('trusted'),
  deviceId: idSchema,
  customToken: z.string(),
  isNewUser: z.boolean(),
  profile: profileSchema,
});

export const pendingSignInSchema = z.object({
  status: z.literal('pending'),
  deviceId: idSchema,
  /** The request ID that both devices and the support agent display. */
  requestCode: z.string(),
  expiresAt: timestampSchema,
  recoveryMethod: z.enum(RECOVERY_METHODS),
  isEscalated: z.boolean(),
  supportApprovalEffectiveAt: timestampSchema.nullable(),
});

export const signInStateSchema = z.discriminatedUnion('status', [
  trustedSignInSchema,
  pendingSignInSchema,
  z.object({ status: z.literal('rejected') }),
  z.object({ status: z.literal('expired') }),
]);

export const recoveryStatusSchema = z.object({
  method: z.enum(RECOVERY_METHODS),
  contactLast4: z.string().nullable(),
  updatedAt: timestampSchema.nullable(),
  /** When the calling device can change the method, or null if it can now. */
  restrictedUntil: timestampSchema.nullable(),
});

export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type PushToken = z.infer<typeof pushTokenSchema>;
export type Device = z.infer<typeof deviceSchema>;
export type TrustedSignIn = z.infer<typeof trustedSignInSchema>;
export type PendingSignIn = z.infer<typeof pendingSignInSchema>;
export type SignInState = z.infer<typeof signInStateSchema>;
export type RecoveryStatus = z.infer<typeof recoveryStatusSchema>;
