import type { Platform } from '@aljihu/mobile/src/platform/Platform';
import { DEVICE_KEY_STORAGE_KEY } from '@aljihu/mobile/src/services/deviceKey';

/** A trusted device's key, and the token that the server issued to that device. */
export interface Session {
  privateKey: string;
  customToken: string;
}

/** Leaves platform as a completed sign-in does, so that the app starts on Home. */
export async function storeSession(platform: Platform, session: Session): Promise<void> {
  await platform.secureStorage.setItem(DEVICE_KEY_STORAGE_KEY, session.privateKey);
  await platform.firebase.signIn(session.customToken);
}
