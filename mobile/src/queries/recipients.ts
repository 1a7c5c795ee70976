import {
  DAY_MS,
  type Bank,
  type OperationInput,
  type OperationOutput,
  type Recipient,
} from '@aljihu/contracts';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../services/useApi';

export type TransferDetails = OperationOutput<'extractTransferDetails'>;

export function useBanks({ isEnabled }: { isEnabled: boolean }): UseQueryResult<Bank[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['banks'],
    queryFn: async () => (await api.callWallet('listBanks', {})).banks,
    enabled: isEnabled,
    staleTime: DAY_MS,
  });
}

export function useAccountName(
  account: OperationInput<'resolveAccount'> | null,
): UseQueryResult<string> {
  const api = useApi();
  return useQuery({
    queryKey: ['accountName', account],
    queryFn: account
      ? async () => (await api.callWallet('resolveAccount', account)).accountName
      : skipToken,
    staleTime: Infinity,
  });
}

export function useRecipientSearch(query: string): UseQueryResult<Recipient[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['recipientSearch', query],
    queryFn:
      query === ''
        ? skipToken
        : async () => (await api.callWallet('searchRecipients', { query })).recipients,
    placeholderData: keepPreviousData,
  });
}

export function useExtractTransferDetails(): UseMutationResult<TransferDetails, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: (text) => api.callWallet('extractTransferDetails', { text }) });
}
