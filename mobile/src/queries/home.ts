import type { HomeSummary } from '@aljihu/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../services/useApi';
import { homeQueryKey } from './transactionCache';

export function useHomeSummary({ isCacheOnly = false } = {}): UseQueryResult<HomeSummary> {
  const api = useApi();
  return useQuery({
    queryKey: homeQueryKey,
    queryFn: () => api.callWallet('getHomeSummary', {}),
    enabled: !isCacheOnly,
  });
}

export function useOwnPhone(): string | undefined {
  return useHomeSummary({ isCacheOnly: true }).data?.profile.phone;
}
