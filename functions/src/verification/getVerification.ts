import type { OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { pollIdentityCheck } from './pollIdentityCheck';
import { describeVerification, loadVerificationState } from './verificationState';

/** Queries the partner while a check is pending, so the screen does not depend on the webhook. */
export async function getVerification(
  context: WalletContext,
): Promise<OperationOutput<'getVerification'>> {
  const { database, clock, userId } = context;
  const state = await loadVerificationState(database, userId);
  if (!state.verification?.pendingReference) {
    return describeVerification(state, clock.now());
  }
  await pollIdentityCheck(context, state.verification);
  return describeVerification(await loadVerificationState(database, userId), clock.now());
}
