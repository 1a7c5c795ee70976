import { DAY_MS } from '@aljihu/contracts';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { Platform, Unsubscribe } from '../platform/Platform';
import { PAYMENT_ATTEMPTS_STORAGE_KEY } from '../services/paymentAttemptStorage';
import { serializeCache } from './serializeCache';

export const CACHE_STORAGE_KEY = 'queryCache';
const ACCOUNT_STORAGE_KEYS = [CACHE_STORAGE_KEY, PAYMENT_ATTEMPTS_STORAGE_KEY];
const MAX_CACHE_AGE_MS = 30 * DAY_MS;

/** Only queries whose key starts with one of these are written to the phone's storage. */
const PERSISTED_QUERY_ROOTS = [
  'activity',
  'banks',
  'cards',
  'home',
  'liveStatuses',
  'profile',
  'transaction',
];

/** The stored copy of one account's queries, from which the app opens offline. */
export interface PersistedCache {
  /** Restores userId's queries into queryClient, and stores its changes from then on. */
  attachClient: (queryClient: QueryClient, userId: string) => Promise<void>;
  clearCache: () => Promise<void>;
}

function isPersistedQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && PERSISTED_QUERY_ROOTS.some((root) => root === queryKey[0]);
}

export function createPersistedCache({
  cacheStorage,
  config,
  crashReporter,
}: Pick<Platform, 'cacheStorage' | 'config' | 'crashReporter'>): PersistedCache {
  let attachment: { queryClient: QueryClient; unsubscribe: Unsubscribe } | null = null;

  async function attachClient(queryClient: QueryClient, userId: string): Promise<void> {
    for (const root of PERSISTED_QUERY_ROOTS) {
      queryClient.setQueryDefaults([root], { gcTime: Infinity });
    }
    const persister = createAsyncStoragePersister({
      key: CACHE_STORAGE_KEY,
      serialize: serializeCache,
      storage: {
        getItem: cacheStorage.getItem,
        removeItem: cacheStorage.removeItem,
        // Writes are throttled, so one can be due after clearCache.
        async setItem(key, value) {
          if (attachment?.queryClient === queryClient) {
            await cacheStorage.setItem(key, value);
          }
        },
      },
    });
    // A stored cache with another buster, from another account or app version, is deleted unused.
    const options = { queryClient, persister, buster: `${userId}:${config.appVersion}` };
    await persistQueryClientRestore({ ...options, maxAge: MAX_CACHE_AGE_MS }).catch(
      crashReporter.captureError,
    );
    const unsubscribe = persistQueryClientSubscribe({
      ...options,
      dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery },
    });
    attachment = { queryClient, unsubscribe };
  }

  async function clearCache(): Promise<void> {
    attachment?.unsubscribe();
    attachment = null;
    await Promise.all(ACCOUNT_STORAGE_KEYS.map((key) => cacheStorage.removeItem(key)));
  }

  return { attachClient, clearCache };
}
