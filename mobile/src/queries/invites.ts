import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../services/useApi';

export function useEnterInviteCode(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (inviteCode) => api.callWallet('enterInviteCode', { inviteCode }),
  });
}
