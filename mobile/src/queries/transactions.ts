import {
  MINUTE_MS,
  POLL_INTERVAL_MS,
  type PaymentResult,
  type Transaction,
} from '@aljihu/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { usePlatform } from '../platform/usePlatform';
import { useApi } from '../services/useApi';
import {
  ACTIVITY_QUERY_KEY,
  ACTIVITY_SEARCH_QUERY_KEY,
  findCachedTransaction,
  getTransactionQueryKey,
  HOME_QUERY_KEY,
  storeTransaction,
  TRANSACTION_QUERY_KEY,
  type TransactionUpdate,
} from './transactionCache';

type TransactionMutation<Variables = void> = UseMutationResult<PaymentResult, Error, Variables>;

/** A delayed payment can take hours, and its result arrives by push unless pushes are turned off. */
const DELAYED_POLL_INTERVAL_MS = MINUTE_MS;

function getPollIntervalMs({ status, isDelayed, isTokenPending }: Transaction): number | false {
  if (status !== 'pending' && !isTokenPending) {
    return false;
  }
  return isDelayed ? DELAYED_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

export function useStorePaymentResult(): (update: TransactionUpdate) => Transaction {
  const queryClient = useQueryClient();
  return useCallback((update) => storeTransaction(queryClient, update), [queryClient]);
}

/** Starts from the copy in Home or Activity, so a listed receipt opens at once, also offline. */
export function useTransaction(
  transactionId: string,
  { isPollingPaused = false } = {},
): UseQueryResult<Transaction> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getTransactionQueryKey(transactionId),
    queryFn: async () =>
      storeTransaction(queryClient, await api.callWallet('getTransaction', { transactionId })),
    initialData: () => findCachedTransaction(queryClient, transactionId),
    initialDataUpdatedAt: 0,
    // A list that was refreshed after this query holds the newer version.
    select: (transaction) => {
      const cachedTransaction = findCachedTransaction(queryClient, transactionId);
      return cachedTransaction && cachedTransaction.version > transaction.version
        ? cachedTransaction
        : transaction;
    },
    refetchInterval: ({ state: { data } }) => !isPollingPaused && data && getPollIntervalMs(data),
  });
}

function useTransactionMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<PaymentResult>,
): TransactionMutation<Variables> {
  const storePaymentResult = useStorePaymentResult();
  return useMutation({ mutationFn, onSuccess: (result) => storePaymentResult(result) });
}

/** Makes the server query the partner now. */
export function useRefreshTransaction(transactionId: string): TransactionMutation {
  const api = useApi();
  return useTransactionMutation(() => api.callWallet('refreshTransaction', { transactionId }));
}

/** Opens the 3-D Secure page. A failed challenge sends no webhook, so its result is then queried. */
export function useOpenChallenge(transactionId: string): TransactionMutation<string> {
  const api = useApi();
  const { browser } = usePlatform();
  return useTransactionMutation(async (challengeUrl: string) => {
    await browser.openSession(challengeUrl);
    return api.callWallet('refreshTransaction', { transactionId });
  });
}

export function useCancelChallenge(transactionId: string): TransactionMutation {
  const api = useApi();
  return useTransactionMutation(() => api.callWallet('cancelChallenge', { transactionId }));
}

/** Refreshes Transactions when a push arrives in the foreground, since it reports a change. */
export function useRefreshTransactionsOnPush(): void {
  const queryClient = useQueryClient();
  const { notifications } = usePlatform();

  useEffect(
    () =>
      notifications.subscribeToReceived(() => {
        for (const queryKey of [
          HOME_QUERY_KEY,
          ACTIVITY_QUERY_KEY,
          ACTIVITY_SEARCH_QUERY_KEY,
          TRANSACTION_QUERY_KEY,
        ]) {
          void queryClient.invalidateQueries({ queryKey });
        }
      }),
    [notifications, queryClient],
  );
}
