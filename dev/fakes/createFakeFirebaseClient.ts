import { ConnectionError } from '@aljihu/mobile/src/platform/ConnectionError';
import type { FirebaseClient } from '@aljihu/mobile/src/platform/Platform';

/** A client with no server, for unit tests. signIn takes its argument as the user id. */
export function createFakeFirebaseClient(): FirebaseClient {
  let userId: string | null = null;
  return {
    callFunction: (name) => Promise.reject(new ConnectionError(`${name} has no stubbed response`)),
    async signIn(customToken) {
      userId = customToken;
      return userId;
    },
    restoreSession: async () => userId,
    async signOut() {
      userId = null;
    },
    subscribeToSessionEnd: () => () => {},
  };
}
