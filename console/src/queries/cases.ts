import {
  SECOND_MS,
  type CaseCursor,
  type CaseDetail,
  type OperationInput,
  type OperationOutput,
  type SupportOperationName,
} from '@aljihu/contracts';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { QueueView } from '../queueViews';
import { useSupportClient } from '../services/useSupportClient';

export type CaseMutationName = Exclude<
  SupportOperationName,
  'listCases' | 'searchCases' | 'getCase'
>;

const QUEUE_REFRESH_INTERVAL_MS = 30 * SECOND_MS;
const LIST_KEY = 'caseLists';
const DETAIL_KEY = 'case';

export function useCaseQueue(
  filter: QueueView['filter'],
): UseInfiniteQueryResult<InfiniteData<OperationOutput<'listCases'>>> {
  const client = useSupportClient();
  return useInfiniteQuery({
    queryKey: [LIST_KEY, 'queue', filter],
    queryFn: ({ pageParam }) => client.callOperation('listCases', { ...filter, cursor: pageParam }),
    initialPageParam: null as CaseCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: QUEUE_REFRESH_INTERVAL_MS,
  });
}

export function useCaseSearch(query: string): UseQueryResult<OperationOutput<'searchCases'>> {
  const client = useSupportClient();
  return useQuery({
    queryKey: [LIST_KEY, 'search', query],
    queryFn: () => client.callOperation('searchCases', { query }),
  });
}

export function useCaseDetail(caseId: string): UseQueryResult<CaseDetail> {
  const client = useSupportClient();
  return useQuery({
    queryKey: [DETAIL_KEY, caseId],
    queryFn: () => client.callOperation('getCase', { caseId }),
  });
}

export function useRefreshCase(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: [DETAIL_KEY] });
}

export function useCaseMutation<Name extends CaseMutationName>(
  operation: Name,
): UseMutationResult<CaseDetail, Error, OperationInput<Name>> {
  const client = useSupportClient();
  const queryClient = useQueryClient();
  return useMutation<CaseDetail, Error, OperationInput<Name>>({
    mutationFn: (input) => client.callOperation(operation, input),
    async onSuccess(detail) {
      const queryKey = [DETAIL_KEY, detail.supportCase.id];
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, detail);
      // A stale list would briefly show a resolved case as open.
      queryClient.removeQueries({ queryKey: [LIST_KEY], type: 'inactive' });
    },
  });
}
