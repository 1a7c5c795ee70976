import { isBillKind, type Transaction } from '@aljihu/contracts';
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { LiveActivityToken } from '../platform/Platform';
import { usePlatform } from '../platform/usePlatform';
import { useApi } from '../services/useApi';
import { findCachedTransaction, storeTransaction } from './transactionCache';

/** The ids of the Transactions whose Lock Screen status has not ended. The list is persisted. */
const LIVE_STATUSES_QUERY_KEY = ['liveStatuses'];
/** A bill's token can arrive before the server has created its Transaction. */
const TOKEN_REGISTRATION_RETRY_COUNT = 3;

/** Every bill gets a Lock Screen status. Any other payment gets one only while it is pending. */
export function addLiveStatus(queryClient: QueryClient, { id, type, status }: Transaction): void {
  if (status === 'pending' || isBillKind(type)) {
    queryClient.setQueryData<string[]>(LIVE_STATUSES_QUERY_KEY, (ids = []) => [
      ...new Set([...ids, id]),
    ]);
  }
}

export function useLiveStatusIds(): string[] {
  return useQuery<string[]>({ queryKey: LIVE_STATUSES_QUERY_KEY, queryFn: skipToken }).data ?? [];
}

export function useRemoveLiveStatus(): (transactionId: string) => void {
  const queryClient = useQueryClient();
  return (transactionId) => {
    queryClient.setQueryData<string[]>(LIVE_STATUSES_QUERY_KEY, (ids) =>
      ids?.filter((id) => id !== transactionId),
    );
  };
}

/** Gives the server each Live Activity's APNs token, so that it updates while the app is closed. */
export function useLiveActivityRegistration(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { liveActivity } = usePlatform();
  const { mutate: registerToken } = useMutation({
    mutationFn: ({ transactionId, token }: LiveActivityToken) =>
      api.callWallet('registerLiveActivity', { transactionId, activityToken: token }),
    retry: TOKEN_REGISTRATION_RETRY_COUNT,
    onSuccess: (result) => storeTransaction(queryClient, result),
  });

  useEffect(
    () =>
      liveActivity.subscribeToToken((activityToken) => {
        const transaction = findCachedTransaction(queryClient, activityToken.transactionId);
        if (!transaction || transaction.status === 'pending') {
          registerToken(activityToken);
        }
      }),
    [liveActivity, queryClient, registerToken],
  );
}
