import type { OperationInput, OperationOutput, RecoveryStatus } from '@aljihu/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/usePlatform';
import { useRuntime } from '../runtime/useRuntime';
import { RECOVERY_METHOD_STORAGE_KEY } from '../services/accessStorageKeys';
import { useApi } from '../services/useApi';
import { applySignInState } from './applySignInState';
import { storeProfile } from './profile';

const RECOVERY_QUERY_KEY = ['recovery'];

/** A mutation's variables stay in memory for gcTime after its screen closes. A phrase must not. */
export const PHRASE_MUTATION_OPTIONS = { gcTime: 0 };

export function useRecoveryStatus(): UseQueryResult<RecoveryStatus> {
  const api = useApi();
  return useQuery({
    queryKey: RECOVERY_QUERY_KEY,
    queryFn: async () => (await api.callWallet('getRecoveryStatus', {})).recovery,
  });
}

/** The method of the account that last used this phone. It is readable signed out. */
export function useStoredRecoveryMethod(): string | null {
  const { secureStorage } = usePlatform();
  const { data = null } = useQuery({
    queryKey: ['storedRecoveryMethod'],
    queryFn: () => secureStorage.getItem(RECOVERY_METHOD_STORAGE_KEY),
  });
  return data;
}

export function useSetRecoveryMethod(): UseMutationResult<
  OperationOutput<'setRecoveryMethod'>,
  Error,
  OperationInput<'setRecoveryMethod'>
> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { crashReporter, secureStorage } = usePlatform();
  const { t } = useTranslation();
  return useMutation({
    ...PHRASE_MUTATION_OPTIONS,
    mutationFn: (input) =>
      api.callSensitive('setRecoveryMethod', input, { promptMessage: t('access.recovery.prompt') }),
    async onSuccess({ recovery, profile }) {
      queryClient.setQueryData(RECOVERY_QUERY_KEY, recovery);
      storeProfile(queryClient, profile);
      // The server has saved the method, so a storage failure must not be shown as a failed save.
      await secureStorage
        .setItem(RECOVERY_METHOD_STORAGE_KEY, recovery.method)
        .catch(crashReporter.captureError);
    },
    // The save may have succeeded with its response lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: RECOVERY_QUERY_KEY }),
  });
}

export function useRecoverWithPhrase(deviceId: string): UseMutationResult<void, Error, string> {
  const runtime = useRuntime();
  return useMutation({
    ...PHRASE_MUTATION_OPTIONS,
    async mutationFn(phrase) {
      const state = await runtime.api.callAuth('recoverWithPhrase', { deviceId, phrase });
      await applySignInState(runtime, state);
    },
  });
}

export function useRequestRecoveryCode(
  deviceId: string,
): UseMutationResult<OperationOutput<'requestRecoveryCode'>, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => api.callAuth('requestRecoveryCode', { deviceId }) });
}

export function useRecoverWithContact(deviceId: string): UseMutationResult<void, Error, string> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(code) {
      const state = await runtime.api.callAuth('recoverWithContact', { deviceId, code });
      await applySignInState(runtime, state);
    },
  });
}
