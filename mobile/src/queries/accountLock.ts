import type { OperationInput } from '@aljihu/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../services/useApi';
import { PHRASE_MUTATION_OPTIONS } from './recovery';

export function useLockWithPhrase(): UseMutationResult<
  unknown,
  Error,
  OperationInput<'lockAccountWithPhrase'>
> {
  const api = useApi();
  return useMutation({
    ...PHRASE_MUTATION_OPTIONS,
    mutationFn: (input) => api.callAuth('lockAccountWithPhrase', input),
  });
}

export function useRequestLockCode(): UseMutationResult<
  unknown,
  Error,
  OperationInput<'requestAccountLockCode'>
> {
  const api = useApi();
  return useMutation({ mutationFn: (input) => api.callAuth('requestAccountLockCode', input) });
}

export function useLockWithContact(phone: string): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (code) => api.callAuth('lockAccountWithContact', { phone, code }),
  });
}
