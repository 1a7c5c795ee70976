import * as z from 'zod';
import { defineOperation } from '../api/defineOperation';
import {
  createFreeTextSchema,
  emptySchema,
  idSchema,
  languageSchema,
  phoneNumberSchema,
} from '../api/fields';
import {
  MAX_DEVICE_NAME_LENGTH,
  MAX_ESCALATION_REASON_LENGTH,
  MAX_USER_NAME_LENGTH,
  ONE_TIME_CODE_LENGTH,
} from './constants';
import {
  deviceSchema,
  notificationPreferencesSchema,
  pendingSignInSchema,
  profileSchema,
  pushTokenSchema,
  recoveryStatusSchema,
  signInStateSchema,
  trustedSignInSchema,
} from './schemas';

const codeSchema = z.string().length(ONE_TIME_CODE_LENGTH).regex(/^\d+$/);
/** Twelve lowercase words separated by single spaces. */
const phraseSchema = z.string().regex(/^[a-z]{3,8}( [a-z]{3,8}){11}$/);
const deviceIdSchema = z.object({ deviceId: idSchema });
const deviceListSchema = z.object({ devices: z.array(deviceSchema) });

export const authOperations = {
  requestSignInCode: defineOperation({
    kind: 'signed',
    input: z.object({ phone: phoneNumberSchema, language: languageSchema }),
    output: emptySchema,
  }),
  verifySignInCode: defineOperation({
    kind: 'signed',
    input: z.object({
      phone: phoneNumberSchema,
      code: codeSchema,
      deviceName: createFreeTextSchema(MAX_DEVICE_NAME_LENGTH).min(1),
      /** Applies only when the call creates the account. */
      language: languageSchema,
    }),
    output: z.discriminatedUnion('status', [trustedSignInSchema, pendingSignInSchema]),
  }),
  getApprovalStatus: defineOperation({
    kind: 'signedIdempotent',
    input: deviceIdSchema,
    output: signInStateSchema,
  }),
  escalateDeviceApproval: defineOperation({
    kind: 'signed',
    input: deviceIdSchema.extend({
      reason: createFreeTextSchema(MAX_ESCALATION_REASON_LENGTH).min(1),
    }),
    output: pendingSignInSchema,
  }),
  recoverWithPhrase: defineOperation({
    kind: 'signed',
    input: deviceIdSchema.extend({ phrase: phraseSchema }),
    output: trustedSignInSchema,
  }),
  requestRecoveryCode: defineOperation({
    kind: 'signed',
    input: deviceIdSchema,
    output: z.object({ contactLast4: z.string() }),
  }),
  recoverWithContact: defineOperation({
    kind: 'signed',
    input: deviceIdSchema.extend({ code: codeSchema }),
    output: trustedSignInSchema,
  }),
  lockAccountWithPhrase: defineOperation({
    kind: 'signed',
    input: z.object({ phone: phoneNumberSchema, phrase: phraseSchema }),
    output: emptySchema,
  }),
  requestAccountLockCode: defineOperation({
    kind: 'signed',
    input: z.object({ phone: phoneNumberSchema, contactPhone: phoneNumberSchema }),
    output: emptySchema,
  }),
  lockAccountWithContact: defineOperation({
    kind: 'signed',
    input: z.object({ phone: phoneNumberSchema, code: codeSchema }),
    output: emptySchema,
  }),
  getSupportContact: defineOperation({
    kind: 'signedIdempotent',
    input: emptySchema,
    output: z.object({ phone: z.string().nullable(), email: z.string().nullable() }),
  }),
};

export const accessOperations = {
  getProfile: defineOperation({
    kind: 'read',
    input: emptySchema,
    output: z.object({ profile: profileSchema }),
  }),
  updateProfile: defineOperation({
    kind: 'write',
    input: z.object({
      language: languageSchema.optional(),
      name: createFreeTextSchema(MAX_USER_NAME_LENGTH).min(2).optional(),
      notificationPreferences: notificationPreferencesSchema.partial().optional(),
    }),
    output: z.object({ profile: profileSchema }),
  }),
  syncDevice: defineOperation({
    kind: 'write',
    /** An omitted pushToken keeps the stored one, and null removes it. */
    input: z.object({ pushToken: pushTokenSchema.nullable().optional() }),
    output: deviceListSchema.extend({ profile: profileSchema }),
  }),
  listDevices: defineOperation({ kind: 'read', input: emptySchema, output: deviceListSchema }),
  approveDevice: defineOperation({
    kind: 'signed',
    input: deviceIdSchema,
    output: deviceListSchema,
  }),
  rejectDevice: defineOperation({ kind: 'write', input: deviceIdSchema, output: deviceListSchema }),
  revokeDevice: defineOperation({
    kind: 'signed',
    input: deviceIdSchema,
    output: deviceListSchema,
  }),
  signOut: defineOperation({ kind: 'write', input: emptySchema, output: emptySchema }),
  getRecoveryStatus: defineOperation({
    kind: 'read',
    input: emptySchema,
    output: z.object({ recovery: recoveryStatusSchema }),
  }),
  setRecoveryMethod: defineOperation({
    kind: 'signed',
    input: z.discriminatedUnion('method', [
      z.object({ method: z.literal('phrase'), phrase: phraseSchema }),
      z.object({ method: z.literal('contact'), contactPhone: phoneNumberSchema }),
    ]),
    output: z.object({ recovery: recoveryStatusSchema, profile: profileSchema }),
  }),
};
