import { ApiError, type ErrorCode } from '@aljihu/contracts';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

const ACCESS_DENIED_CODES: ErrorCode[] = ['unauthenticated', 'permission_denied'];

export function createQueryClient(onAccessDenied: () => void): QueryClient {
  function handleError(error: Error): void {
    if (error instanceof ApiError && ACCESS_DENIED_CODES.includes(error.code)) {
      onAccessDenied();
    }
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({ onError: handleError }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) => failureCount === 0 && !(error instanceof ApiError),
      },
      // The default would hold a decision while offline, and send it on reconnect unobserved.
      mutations: { networkMode: 'always' },
    },
  });
}
