import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import { validateMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import type { WalletContext } from '../api/context';
import type { RecoveryCredential, UserDocument } from '../database/accessCollections';
import { assertDeviceUnrestricted } from '../devices/assertDeviceUnrestricted';
import { sendSecurityAlert } from '../devices/sendSecurityAlert';
import { loadUser } from '../profile/loadUser';
import { buildRecoveryStatus } from './getRecoveryStatus';
import { hashRecoveryPhrase } from './recoveryCredentials';

function createCredential(
  user: UserDocument,
  input: OperationInput<'setRecoveryMethod'>,
): RecoveryCredential {
  if (input.method === 'phrase') {
    if (!validateMnemonic(input.phrase, wordlist)) {
      throw new ApiError('invalid_input', 'phrase is not a BIP-39 mnemonic');
    }
    return { method: 'phrase', phraseHash: hashRecoveryPhrase(user.id, input.phrase) };
  }
  if (input.contactPhone === user.phone) {
    throw new ApiError(
      'recovery_contact_is_self',
      `contactPhone is the phone of userId ${user.id}`,
    );
  }
  return input;
}

export async function setRecoveryMethod(
  context: WalletContext,
  input: OperationInput<'setRecoveryMethod'>,
): Promise<OperationOutput<'setRecoveryMethod'>> {
  const { database, clock, userId } = context;
  const [user, device] = await Promise.all([loadUser(database, userId), context.getDevice()]);
  const isChange = user.recoveryMethod !== 'none';
  if (isChange) {
    assertDeviceUnrestricted(device, clock.now());
  }

  const credential = { ...createCredential(user, input), userId, updatedAt: clock.now() };
  await database.firestore
    .batch()
    .set(database.recoveryCredentials.doc(userId), credential)
    .update(database.users.doc(userId), { recoveryMethod: input.method })
    .commit();

  if (isChange) {
    await sendSecurityAlert(context, 'recoveryChanged', device);
  }
  return {
    recovery: await buildRecoveryStatus(context, credential),
    profile: { ...user, recoveryMethod: input.method },
  };
}
