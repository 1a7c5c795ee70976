import type { Device, HomeSummary } from '@aljihu/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { PromptError } from '../services/PromptError';
import { useApi } from '../services/useApi';
import { useSession } from '../store/sessionStore';
import { HOME_QUERY_KEY } from './transactionCache';

const DEVICES_QUERY_KEY = ['devices'];

type DeviceMutation = UseMutationResult<{ devices: Device[] }, Error, Device>;

function joinDeviceIds(devices: { id: string }[]): string {
  return devices
    .map(({ id }) => id)
    .sort()
    .join();
}

/** Also refreshes Home when it lists other requests. Writing to it would re-date its balance. */
export function storeDevices(queryClient: QueryClient, devices: Device[]): void {
  queryClient.setQueryData(DEVICES_QUERY_KEY, devices);
  const home = queryClient.getQueryData<HomeSummary>(HOME_QUERY_KEY);
  const pendingDevices = devices.filter((device) => device.status === 'pending');
  if (home && joinDeviceIds(home.pendingDevices) !== joinDeviceIds(pendingDevices)) {
    void queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
  }
}

/** With isCacheOnly the hook makes no request, and follows what other calls store. */
export function useDevices({ isCacheOnly = false } = {}): UseQueryResult<Device[]> {
  const api = useApi();
  return useQuery({
    queryKey: DEVICES_QUERY_KEY,
    queryFn: async () => (await api.callWallet('listDevices', {})).devices,
    enabled: !isCacheOnly,
    // A request made seconds ago must be listed even when its push did not arrive.
    staleTime: 0,
  });
}

function useDeviceMutation(
  mutationFn: (device: Device) => Promise<{ devices: Device[] }>,
): DeviceMutation {
  const queryClient = useQueryClient();
  const { refetch } = useDevices({ isCacheOnly: true });
  return useMutation({
    mutationFn,
    onSuccess: ({ devices }) => storeDevices(queryClient, devices),
    onError(error) {
      // The request may have expired, or the call may have succeeded with its response lost.
      if (!(error instanceof PromptError)) {
        void refetch();
      }
    },
  });
}

export function useApproveDevice(): DeviceMutation {
  const api = useApi();
  const { t } = useTranslation();
  return useDeviceMutation(({ id, name }) =>
    api.callSensitive(
      'approveDevice',
      { deviceId: id },
      { promptMessage: t('access.approval.prompt', { name }) },
    ),
  );
}

export function useRejectDevice(): DeviceMutation {
  const api = useApi();
  return useDeviceMutation(({ id }) => api.callWallet('rejectDevice', { deviceId: id }));
}

export function useRevokeDevice(): DeviceMutation {
  const api = useApi();
  const { t } = useTranslation();
  const endSession = useSession((session) => session.endSession);
  return useDeviceMutation(async ({ id, name, isCurrent }) => {
    const promptMessage = t('access.devices.removeTitle', { name });
    const output = await api.callSensitive('revokeDevice', { deviceId: id }, { promptMessage });
    if (isCurrent) {
      await endSession('revoked');
    }
    return output;
  });
}
