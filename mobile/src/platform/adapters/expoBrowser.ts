import { openAuthSessionAsync } from 'expo-web-browser';
import type { Browser } from '../Platform';
import { nativeLifecycle } from './nativeLifecycle';

function waitUntilAppActive(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = nativeLifecycle.subscribe((state) => {
      if (state === 'active') {
        unsubscribe();
        resolve();
      }
    });
  });
}

export const expoBrowser: Browser = {
  async openSession(url) {
    // iOS refuses to start a session while the app is inactive, as it is just after Face ID.
    if (nativeLifecycle.getState() !== 'active') {
      await waitUntilAppActive();
    }
    // An ephemeral session keeps no cookies, and iOS then skips its "wants to sign in" alert.
    const result = await openAuthSessionAsync(url, 'aljihu://', { preferEphemeralSession: true });
    return result.type === 'success' ? 'redirected' : 'dismissed';
  },
};
