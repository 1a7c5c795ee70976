import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { AuthContext } from '../api/context';
import { consumeSmsQuota } from '../auth/smsQuota';
import { sendContactCode } from './contactCodes';
import { findRecoveryCredentialByPhone } from './recoveryCredentials';

/**
 * The output is the same whether or not the numbers match an account. The quota belongs to the pair,
 * so a caller who does not know contactPhone can neither message the contact nor block the owner.
 */
export async function requestAccountLockCode(
  context: AuthContext,
  { phone, contactPhone }: OperationInput<'requestAccountLockCode'>,
): Promise<OperationOutput<'requestAccountLockCode'>> {
  await consumeSmsQuota(context, `accountLock:${phone}:${contactPhone}`);

  const credential = await findRecoveryCredentialByPhone(context.database, phone);
  if (credential?.method === 'contact' && credential.contactPhone === contactPhone) {
    await sendContactCode(context, 'accountLock', credential);
  }
  return {};
}
