import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { consumeSignInGrants } from '../auth/consumeSignInGrants';
import { loadUser } from '../profile/loadUser';
import { listDevices } from './listDevices';

/** The app calls this when it starts and when it returns to the foreground. */
export async function syncDevice(
  context: WalletContext,
  input: OperationInput<'syncDevice'>,
): Promise<OperationOutput<'syncDevice'>> {
  const { database, clock, userId } = context;
  const device = await context.getDevice();
  const { pushToken = device.pushToken } = input;
  const batch = database.firestore.batch();

  // A session that ended without signOut, as in a reinstall, left the token on its Device.
  if (pushToken && pushToken.value !== device.pushToken?.value) {
    const holders = await database.devices.where('pushToken.value', '==', pushToken.value).get();
    for (const holder of holders.docs) {
      batch.update(holder.ref, { pushToken: null });
    }
  }
  consumeSignInGrants(context, batch, device);
  batch.update(database.devices.doc(device.id), { pushToken, lastSeenAt: clock.now() });
  await batch.commit();

  const [profile, { devices }] = await Promise.all([
    loadUser(database, userId),
    listDevices(context),
  ]);
  return { profile, devices };
}
