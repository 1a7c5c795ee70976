import type { TrustedSignIn } from '@aljihu/contracts';
import type { AuthContext } from '../api/context';
import { createTrustedSignIn } from '../auth/signInStates';
import type { PendingDevice } from '../devices/deviceRules';
import { loadPendingCallingDevice } from '../devices/loadCallingDevice';
import { sendSecurityAlert } from '../devices/sendSecurityAlert';
import { trustRecoveredDevice } from '../devices/trustRecoveredDevice';
import { loadUser } from '../profile/loadUser';

/** Signs in a pending device that has proved the account's recovery method. */
export async function completeRecovery(
  context: AuthContext,
  device: PendingDevice,
): Promise<TrustedSignIn> {
  const { auth, database } = context;
  // The alert precedes the commit, which removes the other devices' push tokens.
  await sendSecurityAlert(context, 'recoveryUsed', device);

  await database.firestore.runTransaction(async (firestoreTransaction) => {
    const currentDevice = await loadPendingCallingDevice(context, device.id, firestoreTransaction);
    await trustRecoveredDevice(context, firestoreTransaction, currentDevice);
  });
  return createTrustedSignIn(auth, await loadUser(database, device.userId), device.id);
}
