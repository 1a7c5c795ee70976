import type { OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { consumeSignInGrants } from './consumeSignInGrants';

/** The device stays trusted, so its next sign-in needs only a code. */
export async function signOut(context: WalletContext): Promise<OperationOutput<'signOut'>> {
  const { database, deviceId } = context;
  const batch = database.firestore.batch();
  consumeSignInGrants(context, batch, await context.getDevice());
  batch.update(database.devices.doc(deviceId), { pushToken: null });
  await batch.commit();
  return {};
}
