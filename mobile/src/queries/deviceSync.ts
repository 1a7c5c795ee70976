import type { OperationInput, PushToken } from '@aljihu/contracts';
import { focusManager, onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../platform/usePlatform';
import { RECOVERY_METHOD_STORAGE_KEY } from '../services/accessStorageKeys';
import { useApi } from '../services/useApi';
import { useAccountLanguage } from './accountLanguage';
import { storeDevices } from './devices';
import { PROFILE_MUTATION_SCOPE, storeProfile } from './profile';

const SECURITY_ALERT_URL = 'aljihu://devices';

/**
 * Registers the push token and refreshes the profile and devices: at mount, on a return to the
 * foreground or the network, and when a security alert or a new token arrives.
 */
export function useDeviceSync(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { notifications, secureStorage } = usePlatform();
  const { reconcileLanguage } = useAccountLanguage();

  const { mutate: syncDevice } = useMutation({
    scope: PROFILE_MUTATION_SCOPE,
    mutationFn: (input: OperationInput<'syncDevice'>) => api.callWallet('syncDevice', input),
    onSuccess({ profile, devices }) {
      storeProfile(queryClient, profile);
      storeDevices(queryClient, devices);
      // Awaiting it would deadlock: it can start a mutation of the same scope.
      void reconcileLanguage(profile);
      return secureStorage.setItem(RECOVERY_METHOD_STORAGE_KEY, profile.recoveryMethod);
    },
  });

  useEffect(() => {
    // Every call repeats the token, so a failed registration is retried by the next call.
    let input: OperationInput<'syncDevice'> | null = null;

    function syncWhen(condition: boolean): void {
      if (condition) {
        syncDevice(input ?? {});
      }
    }

    // Reading the token also reports it to the subscriber, so an unchanged one is skipped.
    function handlePushToken(pushToken: PushToken | null): void {
      const isChanged = input === null || input.pushToken?.value !== pushToken?.value;
      input = pushToken ? { pushToken } : {};
      syncWhen(isChanged && onlineManager.isOnline());
    }

    void notifications.getPushToken().then(handlePushToken);
    const unsubscribeCallbacks = [
      notifications.subscribeToPushToken(handlePushToken),
      notifications.subscribeToReceived(({ url }) => syncWhen(url === SECURITY_ALERT_URL)),
      focusManager.subscribe(syncWhen),
      onlineManager.subscribe(syncWhen),
    ];
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  }, [notifications, syncDevice]);
}
