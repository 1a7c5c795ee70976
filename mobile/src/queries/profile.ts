import type { OperationInput, Profile } from '@aljihu/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../services/useApi';

export const PROFILE_QUERY_KEY = ['profile'];

/** Mutations of one scope run in order, so an older profile cannot overwrite a newer one. */
export const PROFILE_MUTATION_SCOPE = { id: 'profile' };

export function useProfile(): UseQueryResult<Profile> {
  const api = useApi();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async () => (await api.callWallet('getProfile', {})).profile,
  });
}

export function useUpdateProfile(): UseMutationResult<
  Profile,
  Error,
  OperationInput<'updateProfile'>
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: PROFILE_MUTATION_SCOPE,
    mutationFn: async (changes) => (await api.callWallet('updateProfile', changes)).profile,
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_QUERY_KEY, profile),
  });
}
