import { formatError } from '../api/formatError';
import type { TransactionDocument } from '../database/paymentCollections';
import type { Dependencies } from '../dependencies';

/** It never rejects: nextPollAt is stored, so pollOverdueTransactions replaces a missing task. */
export async function scheduleNextPoll(
  { pollScheduler, logger }: Dependencies,
  { id, nextPollAt }: Pick<TransactionDocument, 'id' | 'nextPollAt'>,
): Promise<void> {
  if (nextPollAt === null) {
    return;
  }
  try {
    await pollScheduler.schedulePoll(id, nextPollAt);
  } catch (error) {
    logger.warn('poll scheduling failed', { transactionId: id, error: formatError(error) });
  }
}
