import { SECOND_MS, type PaymentResult } from '@aljihu/contracts';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePlatform } from '../platform/usePlatform';
import {
  deletePaymentAttempt,
  loadPaymentAttempts,
  omitPaymentAttempt,
  type PaymentAttempt,
} from '../services/paymentAttemptStorage';
import { sendPaymentAttempt } from '../services/sendPaymentAttempt';
import { useApi } from '../services/useApi';
import { useAttemptStatus } from './attemptStatus';
import { addLiveStatus } from './liveStatuses';
import { storeTransaction } from './transactionCache';

interface Confirmation {
  attempt: PaymentAttempt;
  promptMessage: string;
}

const UNANSWERED_ATTEMPTS_QUERY_KEY = ['unansweredAttempts'];
const CONFIRMATION_MUTATION_KEY = ['confirmPayment'];
const LOOKUP_INTERVAL_MS = 5 * SECOND_MS;

function storeNewPayment(queryClient: QueryClient, result: PaymentResult): void {
  addLiveStatus(queryClient, storeTransaction(queryClient, result));
}

/** Its data is null when the response was lost. Its error always means that nothing was paid. */
export function useConfirmPayment(): UseMutationResult<PaymentResult | null, Error, Confirmation> {
  const api = useApi();
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const { showAsSent, endAsNotPaid } = useAttemptStatus();
  const mutation = useMutation({
    mutationKey: CONFIRMATION_MUTATION_KEY,
    mutationFn: ({ attempt, promptMessage }: Confirmation) =>
      sendPaymentAttempt({ api, platform }, attempt, {
        promptMessage,
        onSend: () => showAsSent(attempt),
      }),
    onError: (_error, { attempt }) => endAsNotPaid(attempt),
    onSuccess(result, { attempt }) {
      if (result) {
        storeNewPayment(queryClient, result);
      } else {
        queryClient.setQueryData<PaymentAttempt[]>(
          UNANSWERED_ATTEMPTS_QUERY_KEY,
          (attempts = []) => [attempt, ...attempts],
        );
      }
    },
  });

  return {
    ...mutation,
    // A second tap can arrive before the render that disables the button.
    mutate(confirmation, options) {
      if (queryClient.isMutating({ mutationKey: CONFIRMATION_MUTATION_KEY }) === 0) {
        mutation.mutate(confirmation, options);
      }
    },
  };
}

/**
 * Lists the attempts that an earlier run left in storage, and those whose response was lost since.
 * An attempt in flight is not listed, because a lookup would cancel its quote.
 */
export function useUnansweredAttempts(): PaymentAttempt[] {
  const { cacheStorage } = usePlatform();
  const { data = [] } = useQuery({
    queryKey: UNANSWERED_ATTEMPTS_QUERY_KEY,
    queryFn: () => loadPaymentAttempts(cacheStorage),
    staleTime: 'static',
  });
  return data;
}

/** Asks for the attempt's outcome until the server answers. Data of null means nothing was paid. */
export function useAttemptOutcome(attempt: PaymentAttempt): UseQueryResult<PaymentResult | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { cacheStorage, crashReporter } = usePlatform();
  const { endAsNotPaid } = useAttemptStatus();
  const { quoteId, idempotencyKey } = attempt;
  return useQuery({
    queryKey: ['attemptOutcome', idempotencyKey],
    async queryFn() {
      const { result } = await api.callWallet('resolvePaymentAttempt', { quoteId, idempotencyKey });
      if (result) {
        storeNewPayment(queryClient, result);
      } else {
        endAsNotPaid(attempt);
      }
      await deletePaymentAttempt(cacheStorage, attempt).catch(crashReporter.captureError);
      return result;
    },
    enabled: ({ state }) => state.data === undefined,
    refetchInterval: LOOKUP_INTERVAL_MS,
  });
}

/** Removes an attempt from Home once the user has seen its outcome. */
export function useDismissAttempt(attempt: PaymentAttempt): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => {
    queryClient.setQueryData<PaymentAttempt[]>(UNANSWERED_ATTEMPTS_QUERY_KEY, (attempts = []) =>
      omitPaymentAttempt(attempts, attempt),
    );
  }, [attempt, queryClient]);
}
