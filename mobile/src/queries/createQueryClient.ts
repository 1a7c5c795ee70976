import { SECOND_MS } from '@aljihu/contracts';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { ConnectionError } from '../platform/ConnectionError';

const STALE_TIME_MS = 30 * SECOND_MS;

/** A refusal is final, so only an unanswered query is sent again, once. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ConnectionError && onlineManager.isOnline();
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: shouldRetryQuery,
        staleTime: STALE_TIME_MS,
      },
      // The default mode would queue an offline mutation, and move money later without the user.
      mutations: { networkMode: 'always' },
    },
  });
}
