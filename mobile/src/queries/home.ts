import type { HomeSummary } from '@aljihu/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../services/useApi';
import { HOME_QUERY_KEY } from './transactionCache';

interface LoadedHomeSummary extends HomeSummary {
  /** The age of the balances. dataUpdatedAt also advances when a card or the profile is patched in. */
  loadedAt: number;
}

export function useHomeSummary({ isCacheOnly = false } = {}): UseQueryResult<LoadedHomeSummary> {
  const api = useApi();
  return useQuery({
    queryKey: HOME_QUERY_KEY,
    queryFn: async () => ({
      ...(await api.callWallet('getHomeSummary', {})),
      loadedAt: Date.now(),
    }),
    enabled: !isCacheOnly,
    // A push that arrives in the background refreshes nothing, and can report a changed balance.
    refetchOnWindowFocus: 'always',
  });
}

export function useOwnPhone(): string | undefined {
  return useHomeSummary({ isCacheOnly: true }).data?.profile.phone;
}
