import type { SignInState } from '@aljihu/contracts';
import type { Runtime } from '../runtime/createRuntime';
import { PENDING_DEVICE_STORAGE_KEY } from '../services/accessStorageKeys';

/** Remembers a pending request until it ends, and starts the session of a trusted device. */
export async function applySignInState(
  { platform: { cacheStorage }, preferencesStore, sessionStore }: Runtime,
  state: SignInState,
): Promise<void> {
  if (state.status === 'pending') {
    await cacheStorage.setItem(PENDING_DEVICE_STORAGE_KEY, state.deviceId);
    return;
  }
  if (state.status === 'trusted') {
    preferencesStore.getState().setLanguage(state.profile.language);
    await sessionStore.getState().startSession(state.customToken, { isFirstRun: state.isNewUser });
  }
  await cacheStorage.removeItem(PENDING_DEVICE_STORAGE_KEY);
}
