import { ApiError, formatPhoneNumber } from '@aljihu/contracts';
import type { AuthContext } from '../api/context';
import { issueOneTimeCode } from '../auth/oneTimeCodes';
import type {
  OneTimeCodeDocument,
  RecoveryCredentialDocument,
} from '../database/accessCollections';
import { deriveDeviceId } from '../devices/deriveDeviceId';
import { translateMessage } from '../i18n/translateMessage';
import { loadUser } from '../profile/loadUser';

/** Sends the trusted contact a code that only the calling device can use. */
export async function sendContactCode(
  context: AuthContext,
  purpose: 'recovery' | 'accountLock',
  { userId, contactPhone }: { userId: string; contactPhone: string },
): Promise<void> {
  const { phone, language } = await loadUser(context.database, userId);
  const deviceId = deriveDeviceId(phone, context.publicKey);
  const code = await issueOneTimeCode(context, { purpose, deviceId });
  await context.partner.sms.sendSms({
    phoneNumber: contactPhone,
    text: translateMessage(language, `access.${purpose}CodeSms`, {
      code,
      phone: formatPhoneNumber(phone),
    }),
  });
}

/** A code that went to a contact is void once the owner has changed the recovery method. */
export function assertContactUnchanged(
  credential: RecoveryCredentialDocument | undefined,
  { issuedAt }: OneTimeCodeDocument,
): asserts credential is RecoveryCredentialDocument {
  if (credential?.method !== 'contact' || credential.updatedAt > issuedAt) {
    throw new ApiError('code_invalid', `the recovery method changed after issuedAt ${issuedAt}`);
  }
}
