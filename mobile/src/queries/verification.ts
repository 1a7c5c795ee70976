import { SECOND_MS, type OperationInput, type Profile, type Verification } from '@aljihu/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../services/useApi';
import { invalidateLimitQueries } from './cards';
import { PROFILE_QUERY_KEY } from './profile';
import { HOME_QUERY_KEY } from './transactionCache';

const VERIFICATION_QUERY_KEY = ['verification'];
const PENDING_POLL_INTERVAL_MS = 5 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 60 * SECOND_MS;

/** Passes a changed kycStatus to the feature that asked for verification. */
function storeKycStatus(queryClient: QueryClient, { kycStatus, verifiedName }: Verification): void {
  const profile = queryClient.getQueryData<Profile>(PROFILE_QUERY_KEY);
  if (profile?.kycStatus === kycStatus) {
    return;
  }
  queryClient.setQueryData<Profile>(
    PROFILE_QUERY_KEY,
    profile && { ...profile, kycStatus, name: verifiedName ?? profile.name },
  );
  void queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
  invalidateLimitQueries(queryClient);
}

export function useVerification(): UseQueryResult<Verification> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: VERIFICATION_QUERY_KEY,
    async queryFn() {
      const verification = await api.callWallet('getVerification', {});
      storeKycStatus(queryClient, verification);
      return verification;
    },
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.kycStatus === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}

export function useSubmitVerification(): UseMutationResult<
  Verification,
  Error,
  OperationInput<'submitVerification'>
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // The variables hold the BVN and the selfie, which must not outlive the screen.
    gcTime: 0,
    mutationFn: (input) =>
      api.callWallet('submitVerification', input, { timeoutMs: UPLOAD_TIMEOUT_MS }),
    onSuccess(verification) {
      queryClient.setQueryData(VERIFICATION_QUERY_KEY, verification);
      storeKycStatus(queryClient, verification);
    },
    // The check may have run with its response lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: VERIFICATION_QUERY_KEY }),
  });
}
