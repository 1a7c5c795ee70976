import type { HomeSummary, OperationInput, Profile } from '@aljihu/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../services/useApi';
import { HOME_QUERY_KEY } from './transactionCache';

export const PROFILE_QUERY_KEY = ['profile'];

/** Mutations of one scope run in order, so an older profile cannot overwrite a newer one. */
export const PROFILE_MUTATION_SCOPE = { id: 'profile' };

/** Also refreshes Home when its greeting holds another name. */
export function storeProfile(queryClient: QueryClient, profile: Profile): void {
  queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
  const home = queryClient.getQueryData<HomeSummary>(HOME_QUERY_KEY);
  if (home && home.profile.name !== profile.name) {
    void queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
  }
}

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
    onSuccess: (profile) => storeProfile(queryClient, profile),
  });
}
