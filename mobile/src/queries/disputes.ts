import {
  SECOND_MS,
  type CaseCursor,
  type DisputeDetail,
  type DisputeEntry,
  type OperationInput,
} from '@aljihu/contracts';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../platform/usePlatform';
import { useApi } from '../services/useApi';
import { invalidateCardQueries, useStoreCard } from './cards';
import { useStorePaymentResult } from './transactions';

const DETAIL_QUERY_KEY = ['dispute'];
const LIST_QUERY_KEY = ['disputes'];
const CASE_URL_PREFIX = 'aljihu://case/';

/** Copies a case's Transaction and card into the caches of Activity, Home and Cards. */
function useStoreRelatedRecords(): (detail: DisputeDetail) => DisputeDetail {
  const storePaymentResult = useStorePaymentResult();
  const storeCard = useStoreCard();
  return (detail) => {
    storePaymentResult({ transaction: detail.transaction });
    if (detail.card) {
      storeCard(detail.card);
    }
    return detail;
  };
}

export function useDispute(caseId: string): UseQueryResult<DisputeDetail> {
  const api = useApi();
  const storeRelatedRecords = useStoreRelatedRecords();
  return useQuery({
    queryKey: [...DETAIL_QUERY_KEY, caseId],
    queryFn: async () => storeRelatedRecords(await api.callWallet('getDispute', { caseId })),
    // An agent can change a case at any time, so only the result of openDispute is reused.
    staleTime: 2 * SECOND_MS,
  });
}

export function useDisputes(): UseInfiniteQueryResult<DisputeEntry[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: LIST_QUERY_KEY,
    queryFn: ({ pageParam }) => api.callWallet('listDisputes', { cursor: pageParam }),
    initialPageParam: null as CaseCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
    staleTime: 0,
  });
}

export function useOpenDispute(): UseMutationResult<
  DisputeDetail,
  Error,
  OperationInput<'openDispute'>
> {
  const api = useApi();
  const queryClient = useQueryClient();
  const storeRelatedRecords = useStoreRelatedRecords();
  return useMutation({
    mutationFn: async (input) => storeRelatedRecords(await api.callWallet('openDispute', input)),
    onSuccess(detail) {
      queryClient.setQueryData([...DETAIL_QUERY_KEY, detail.dispute.id], detail);
      void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
    },
    // A lost response can hide a freeze.
    onError: () => invalidateCardQueries(queryClient),
  });
}

/** Cards are refreshed too, because a resolution allows an unfreeze. */
export function useRefreshDisputesOnPush(): void {
  const queryClient = useQueryClient();
  const { notifications } = usePlatform();

  useEffect(
    () =>
      notifications.subscribeToReceived(({ url }) => {
        if (url?.startsWith(CASE_URL_PREFIX)) {
          void queryClient.invalidateQueries({ queryKey: DETAIL_QUERY_KEY });
          void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
          invalidateCardQueries(queryClient);
        }
      }),
    [notifications, queryClient],
  );
}
