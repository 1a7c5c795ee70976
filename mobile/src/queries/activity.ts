import {
  MAX_HOME_TRANSACTION_COUNT,
  type ActivityCursor,
  type ActivityFilters,
  type ActivityPage,
  type HomeSummary,
  type MonthSummary,
  type OperationInput,
  type Transaction,
} from '@aljihu/contracts';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiClient } from '../services/apiClient';
import { useApi } from '../services/useApi';
import { useIsOnline } from '../store/deviceStatusStore';
import { ACTIVITY_QUERY_KEY, ACTIVITY_SEARCH_QUERY_KEY, HOME_QUERY_KEY } from './transactionCache';

interface Activity {
  transactions: Transaction[];
  currentMonth: MonthSummary | null;
}

export function hasFilters(filters: ActivityFilters): boolean {
  return Object.values(filters).some(Boolean);
}

function getListQueryKey(filters: ActivityFilters): QueryKey {
  return hasFilters(filters) ? [...ACTIVITY_SEARCH_QUERY_KEY, filters] : ACTIVITY_QUERY_KEY;
}

/** One call scans a bounded number of Transactions, so a search continues until it has a match. */
async function fetchPage(
  api: ApiClient,
  input: OperationInput<'listTransactions'>,
  signal: AbortSignal,
): Promise<ActivityPage> {
  let page = await api.callWallet('listTransactions', input);
  while (page.transactions.length === 0 && page.nextCursor && !signal.aborted) {
    page = await api.callWallet('listTransactions', { ...input, cursor: page.nextCursor });
  }
  return page;
}

/** Home's latest entries start the list, so it has entries offline even if it was never opened. */
function createPagesFromHome(
  home: HomeSummary | undefined,
): InfiniteData<ActivityPage, null> | undefined {
  if (!home) {
    return undefined;
  }
  const transactions = home.latestTransactions;
  const last = transactions[MAX_HOME_TRANSACTION_COUNT - 1];
  const nextCursor = last ? { id: last.id, createdAt: last.createdAt } : null;
  return { pages: [{ transactions, nextCursor, currentMonth: null }], pageParams: [null] };
}

function selectActivity({ pages }: InfiniteData<ActivityPage>): Activity {
  return {
    transactions: pages.flatMap((page) => page.transactions),
    currentMonth: pages[0]?.currentMonth ?? null,
  };
}

/** A list that is not visible makes no request, and refreshes when it is shown again. */
export function useActivity(
  filters: ActivityFilters,
  isVisible: boolean,
): UseInfiniteQueryResult<Activity> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useInfiniteQuery({
    queryKey: getListQueryKey(filters),
    queryFn: ({ pageParam, signal }) => fetchPage(api, { ...filters, cursor: pageParam }, signal),
    initialPageParam: null as ActivityCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectActivity,
    initialData: () =>
      hasFilters(filters)
        ? undefined
        : createPagesFromHome(queryClient.getQueryData(HOME_QUERY_KEY)),
    initialDataUpdatedAt: 0,
    placeholderData: keepPreviousData,
    enabled: isVisible,
  });
}

/** Returns a function that drops all but the list's first page, so that a refresh is one call. */
export function useDropLaterPages(filters: ActivityFilters): () => void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  return () => {
    // Offline, the dropped pages could not be loaded again.
    if (!isOnline) {
      return;
    }
    queryClient.setQueryData<InfiniteData<ActivityPage>>(
      getListQueryKey(filters),
      (list) => list && { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) },
    );
  };
}

export function useMonthSummary(month: string): UseQueryResult<MonthSummary> {
  const api = useApi();
  return useQuery({
    queryKey: ['monthSummary', month],
    queryFn: () => api.callWallet('getMonthSummary', { month }),
  });
}
