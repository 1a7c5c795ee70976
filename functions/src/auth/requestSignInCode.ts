import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { AuthContext } from '../api/context';
import { loadDocuments } from '../database/loadDocuments';
import { deriveDeviceId } from '../devices/deriveDeviceId';
import { assertDeviceNotRevoked } from '../devices/deviceRules';
import { translateMessage } from '../i18n/translateMessage';
import { issueOneTimeCode } from './oneTimeCodes';
import { consumeSmsQuota } from './smsQuota';

export async function requestSignInCode(
  context: AuthContext,
  { phone, language }: OperationInput<'requestSignInCode'>,
): Promise<OperationOutput<'requestSignInCode'>> {
  const { database, partner, publicKey } = context;
  const deviceId = deriveDeviceId(phone, publicKey);
  const [device, account] = await loadDocuments(
    database.firestore,
    database.devices.doc(deviceId),
    database.phoneNumbers.doc(phone),
  );
  assertDeviceNotRevoked(device);

  // A trusted key has its own quota, so requests from other keys cannot block the owner.
  const quotaOwner = device?.status === 'trusted' ? deviceId : (account?.userId ?? phone);
  await consumeSmsQuota(context, `signIn:${quotaOwner}`);

  const code = await issueOneTimeCode(context, { purpose: 'signIn', deviceId });
  await partner.sms.sendSms({
    phoneNumber: phone,
    text: translateMessage(language, 'access.signInCodeSms', { code }),
  });
  return {};
}
