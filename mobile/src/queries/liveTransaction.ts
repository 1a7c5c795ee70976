import {
  FIRST_POLL_DELAY_MS,
  MAX_WAIT_TIMEOUT_MS,
  SECOND_MS,
  type Transaction,
} from '@aljihu/contracts';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../services/useApi';
import { findCachedTransaction, storeTransaction } from './transactionCache';
import { useTransaction } from './transactions';

const LONG_POLL_CALL_TIMEOUT_MS = MAX_WAIT_TIMEOUT_MS + 10 * SECOND_MS;

function isChangeExpected({ status, isDelayed, isTokenPending }: Transaction): boolean {
  return (status === 'pending' && !isDelayed) || isTokenPending;
}

/**
 * Follows a Transaction that is pending or lacks its token. It long-polls for FIRST_POLL_DELAY_MS,
 * or until a call fails, and useTransaction's interval then takes over. Callers share one poll.
 */
export function useLiveTransaction(transactionId: string): UseQueryResult<Transaction> {
  const api = useApi();
  const queryClient = useQueryClient();

  async function runLongPoll(signal: AbortSignal): Promise<null> {
    const endsAt = Date.now() + FIRST_POLL_DELAY_MS;
    while (!signal.aborted && Date.now() < endsAt) {
      const transaction = findCachedTransaction(queryClient, transactionId);
      if (!transaction || !isChangeExpected(transaction)) {
        break;
      }
      const input = {
        transactionId,
        knownVersion: transaction.version,
        timeoutMs: MAX_WAIT_TIMEOUT_MS,
      };
      const options = { timeoutMs: LONG_POLL_CALL_TIMEOUT_MS };
      storeTransaction(queryClient, await api.callWallet('waitForTransaction', input, options));
    }
    return null;
  }

  const longPoll = useQuery({
    queryKey: ['longPoll', transactionId],
    queryFn: ({ signal }) => runLongPoll(signal),
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
  return useTransaction(transactionId, { isPollingPaused: longPoll.isFetching });
}
