import { SECOND_MS } from '@aljihu/contracts';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Platform } from '../platform/Platform';
import { createQueryClient } from '../queries/createQueryClient';
import type { PersistedCache } from '../queries/persistedCache';
import { useRuntime } from '../runtime/useRuntime';
import type { ApiClient } from '../services/apiClient';
import type { DeviceKey } from '../services/deviceKey';

type SessionEndReason = 'signed_out' | 'revoked' | 'expired';

interface Session {
  userId: string | null;
  /** True from a new account's first sign-in until completeFirstRun. */
  isFirstRun: boolean;
  /** Why the last session ended, until the next one starts. */
  endReason: SessionEndReason | null;
  /** Each session has its own, so a late response cannot reach the next account's cache. */
  queryClient: QueryClient;
  /** Reads storage only, so a returning user is signed in with no network. */
  restoreSession: () => Promise<void>;
  startSession: (customToken: string, options: { isFirstRun: boolean }) => Promise<void>;
  completeFirstRun: () => void;
  /** Ends the session also when the server cannot be told, as when offline. */
  signOut: () => Promise<void>;
  endSession: (reason: SessionEndReason) => Promise<void>;
}

export type SessionStore = StoreApi<Session>;

interface SessionDependencies {
  platform: Pick<Platform, 'crashReporter' | 'firebase' | 'notifications'>;
  api: ApiClient;
  deviceKey: DeviceKey;
  persistedCache: PersistedCache;
}

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

export function createSessionStore({
  platform: { crashReporter, firebase, notifications },
  api,
  deviceKey,
  persistedCache,
}: SessionDependencies): SessionStore {
  return createStore<Session>((set, get) => {
    async function openAccount(userId: string, isFirstRun: boolean): Promise<void> {
      const queryClient = createQueryClient();
      await persistedCache.attachClient(queryClient, userId);
      crashReporter.setUserId(userId);
      set({ userId, isFirstRun, endReason: null, queryClient });
    }

    return {
      userId: null,
      isFirstRun: false,
      endReason: null,
      queryClient: createQueryClient(),

      async restoreSession() {
        const userId = await firebase.restoreSession();
        await (userId === null ? persistedCache.clearCache() : openAccount(userId, false));
      },

      async startSession(customToken, { isFirstRun }) {
        await openAccount(await firebase.signIn(customToken), isFirstRun);
      },

      completeFirstRun: () => set({ isFirstRun: false }),

      async signOut() {
        // After a failure, useDeletePushTokenWhenSignedOut stops the pushes.
        await api.callWallet('signOut', {}, { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(() => null);
        await get().endSession('signed_out');
      },

      async endSession(reason) {
        // Several calls in flight can each report the same revocation.
        if (get().userId === null || get().endReason !== null) {
          return;
        }
        set({ endReason: reason });
        const cleanupSteps = [
          persistedCache.clearCache(),
          firebase.signOut(),
          notifications.replaceSchedule([]),
          notifications.dismissAll(),
          ...(reason === 'revoked' ? [deviceKey.discardKey()] : []),
        ];
        // A step that fails must not leave the account on screen.
        await Promise.all(cleanupSteps.map((step) => step.catch(crashReporter.captureError)));
        crashReporter.setUserId(null);
        set({ userId: null, isFirstRun: false, queryClient: createQueryClient() });
      },
    };
  });
}

export function useSession<Selection>(selector: (session: Session) => Selection): Selection {
  return useStore(useRuntime().sessionStore, selector);
}
