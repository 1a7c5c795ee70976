import type { Customer, OperationInput, Plan } from '@aljihu/contracts';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../services/useApi';

export function usePlans(billerSlug: string | null): UseQueryResult<Plan[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['plans', billerSlug],
    queryFn:
      billerSlug === null
        ? skipToken
        : async () => (await api.callWallet('listPlans', { billerSlug })).plans,
  });
}

export function useCustomer(
  input: OperationInput<'validateCustomer'> | null,
): UseQueryResult<Customer> {
  const api = useApi();
  return useQuery({
    queryKey: ['customer', input],
    queryFn: input ? () => api.callWallet('validateCustomer', input) : skipToken,
  });
}
