import {
  MAX_DEVICE_NAME_LENGTH,
  SECOND_MS,
  type OperationOutput,
  type PendingSignIn,
  type SignInState,
} from '@aljihu/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLanguage } from '../i18n/useLanguage';
import { usePlatform } from '../platform/usePlatform';
import { useRuntime } from '../runtime/useRuntime';
import { PENDING_DEVICE_STORAGE_KEY } from '../services/accessStorageKeys';
import type { ApiClient } from '../services/apiClient';
import { hasErrorCode } from '../services/hasErrorCode';
import { useApi } from '../services/useApi';
import { useSession } from '../store/sessionStore';
import { applySignInState } from './applySignInState';

const APPROVAL_POLL_INTERVAL_MS = 3 * SECOND_MS;
const ESCALATION_POLL_INTERVAL_MS = 15 * SECOND_MS;

function getApprovalQueryKey(deviceId: string): QueryKey {
  return ['approval', deviceId];
}

export function useRequestSignInCode(): UseMutationResult<unknown, Error, string> {
  const { api, deviceKey } = useRuntime();
  const language = useLanguage();
  return useMutation({
    async mutationFn(phone) {
      try {
        return await api.callAuth('requestSignInCode', { phone, language });
      } catch (error) {
        if (!hasErrorCode(error, 'device_revoked')) {
          throw error;
        }
        // The key was rejected, or revoked while signed out. iOS keeps it even after a reinstall.
        await deviceKey.discardKey();
        return api.callAuth('requestSignInCode', { phone, language });
      }
    },
  });
}

export function useVerifySignInCode(
  phone: string,
): UseMutationResult<OperationOutput<'verifySignInCode'>, Error, string> {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const language = useLanguage();
  const deviceName = runtime.platform.device.name.slice(0, MAX_DEVICE_NAME_LENGTH);
  return useMutation({
    async mutationFn(code) {
      const input = { phone, code, language, deviceName };
      const state = await runtime.api.callAuth('verifySignInCode', input);
      await applySignInState(runtime, state);
      if (state.status === 'pending') {
        queryClient.setQueryData(getApprovalQueryKey(state.deviceId), state);
      }
      return state;
    },
  });
}

/** The request that was pending when the app last ran, or null. */
export function useStoredPendingDeviceId(): string | null {
  const { cacheStorage } = usePlatform();
  const { data = null } = useQuery({
    queryKey: ['storedPendingDeviceId'],
    queryFn: () => cacheStorage.getItem(PENDING_DEVICE_STORAGE_KEY),
    staleTime: 'static',
  });
  return data;
}

async function fetchApprovalStatus(api: ApiClient, deviceId: string): Promise<SignInState> {
  try {
    return await api.callAuth('getApprovalStatus', { deviceId });
  } catch (error) {
    // A stored request is not found once this phone has replaced the key that made it.
    if (hasErrorCode(error, 'not_found')) {
      return { status: 'expired' };
    }
    throw error;
  }
}

function getPollIntervalMs(state: SignInState | undefined): number | false {
  if (state && state.status !== 'pending') {
    return false;
  }
  return state?.isEscalated ? ESCALATION_POLL_INTERVAL_MS : APPROVAL_POLL_INTERVAL_MS;
}

/** Polls while isPolling is true, and starts the session once the device is approved. */
export function useApprovalStatus(
  deviceId: string,
  isPolling: boolean,
): UseQueryResult<SignInState> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: getApprovalQueryKey(deviceId),
    async queryFn() {
      const state = await fetchApprovalStatus(runtime.api, deviceId);
      await applySignInState(runtime, state);
      return state;
    },
    enabled: isPolling,
    staleTime: SECOND_MS,
    refetchInterval: (query) => getPollIntervalMs(query.state.data),
  });
}

export function useEscalateApproval(
  deviceId: string,
): UseMutationResult<PendingSignIn, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reason) => api.callAuth('escalateDeviceApproval', { deviceId, reason }),
    onSuccess: (state) => queryClient.setQueryData(getApprovalQueryKey(deviceId), state),
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useSession((session) => session.signOut) });
}
