import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { AuthContext } from '../api/context';
import { verifyOneTimeCode } from '../auth/oneTimeCodes';
import { deriveDeviceId } from '../devices/deriveDeviceId';
import { assertContactUnchanged } from './contactCodes';
import { lockAccount } from './lockAccount';
import { findRecoveryCredentialByPhone } from './recoveryCredentials';

export async function lockAccountWithContact(
  context: AuthContext,
  { phone, code }: OperationInput<'lockAccountWithContact'>,
): Promise<OperationOutput<'lockAccountWithContact'>> {
  const deviceId = deriveDeviceId(phone, context.publicKey);
  const verifiedCode = await verifyOneTimeCode(context, { purpose: 'accountLock', deviceId }, code);
  const credential = await findRecoveryCredentialByPhone(context.database, phone);
  assertContactUnchanged(credential, verifiedCode);
  await lockAccount(context, credential.userId);
  return {};
}
