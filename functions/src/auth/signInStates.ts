import type { PendingSignIn, TrustedSignIn } from '@aljihu/contracts';
import type { Auth } from 'firebase-admin/auth';
import type { UserDocument } from '../database/accessCollections';
import type { PendingDevice } from '../devices/deviceRules';

/** The only code that mints a wallet token. The caller has checked that deviceId is trusted. */
export async function createTrustedSignIn(
  auth: Auth,
  user: UserDocument,
  deviceId: string,
): Promise<TrustedSignIn> {
  const customToken = await auth.createCustomToken(user.id, { deviceId });
  return { status: 'trusted', deviceId, customToken, isNewUser: false, profile: user };
}

export function toPendingSignIn(
  user: UserDocument,
  { id, approval }: PendingDevice,
): PendingSignIn {
  return {
    status: 'pending',
    deviceId: id,
    requestCode: approval.requestCode,
    expiresAt: approval.expiresAt,
    recoveryMethod: user.recoveryMethod,
    isEscalated: approval.caseId !== null,
    supportApprovalEffectiveAt: approval.supportApprovalEffectiveAt,
  };
}
