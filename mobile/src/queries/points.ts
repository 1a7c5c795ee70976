import type { PointsEntry, PointsPage, PointsSource, PointsSummary } from '@aljihu/contracts';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../services/useApi';

export function usePointsSummary(): UseQueryResult<PointsSummary> {
  const api = useApi();
  return useQuery({
    queryKey: ['points', 'summary'],
    queryFn: () => api.callWallet('getPointsSummary', {}),
    staleTime: 0,
  });
}

/**
 * Pages through the history of source, or of every source for null. The latter starts from the
 * summary's firstPage with no call. A new entry in firstPage restarts each list.
 */
export function usePointsEntries(
  source: PointsSource | null,
  firstPage: PointsPage,
): UseInfiniteQueryResult<PointsEntry[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['points', 'entries', source, firstPage.entries[0]?.id],
    queryFn: ({ pageParam: cursor }) => api.callWallet('listPointsEntries', { source, cursor }),
    initialPageParam: null as PointsPage['nextCursor'],
    getNextPageParam: (page) => page.nextCursor,
    initialData: source === null ? { pages: [firstPage], pageParams: [null] } : undefined,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
    staleTime: Infinity,
  });
}
