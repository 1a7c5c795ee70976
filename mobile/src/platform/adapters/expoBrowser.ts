import { openAuthSessionAsync } from 'expo-web-browser';
import type { Browser } from '../Platform';

export const expoBrowser: Browser = {
  async openSession(url) {
    // An ephemeral session keeps no cookies, and iOS then skips its "wants to sign in" alert.
    const result = await openAuthSessionAsync(url, 'aljihu://', { preferEphemeralSession: true });
    return result.type === 'success' ? 'redirected' : 'dismissed';
  },
};
