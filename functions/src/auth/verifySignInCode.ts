import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { AuthContext } from '../api/context';
import { deriveDeviceId } from '../devices/deriveDeviceId';
import { assertAwaitingApproval } from '../devices/deviceRules';
import { registerDevice } from '../devices/registerDevice';
import { sendSecurityAlert } from '../devices/sendSecurityAlert';
import { verifyOneTimeCode } from './oneTimeCodes';
import { createTrustedSignIn, toPendingSignIn } from './signInStates';

export async function verifySignInCode(
  context: AuthContext,
  { code, ...registration }: OperationInput<'verifySignInCode'>,
): Promise<OperationOutput<'verifySignInCode'>> {
  const deviceId = deriveDeviceId(registration.phone, context.publicKey);
  const { issuedAt } = await verifyOneTimeCode(context, { purpose: 'signIn', deviceId }, code);
  const { user, device, isNewRequest } = await registerDevice(context, deviceId, registration);

  if (device.status === 'trusted') {
    const signIn = await createTrustedSignIn(context.auth, user, deviceId);
    // Comparing the times gives a retry of the same code the same isNewUser.
    return { ...signIn, isNewUser: user.createdAt >= issuedAt };
  }

  assertAwaitingApproval(device, context.clock.now());
  if (isNewRequest) {
    await sendSecurityAlert(context, 'approvalRequested', device);
  }
  return toPendingSignIn(user, device);
}
