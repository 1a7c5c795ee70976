import type { OperationOutput } from '@aljihu/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../services/useApi';

export function useSupportContact(): UseQueryResult<OperationOutput<'getSupportContact'>> {
  const api = useApi();
  return useQuery({
    queryKey: ['supportContact'],
    queryFn: () => api.callAuth('getSupportContact', {}),
  });
}
