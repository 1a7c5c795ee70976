import { SECOND_MS } from '@aljihu/contracts';
import { visitDocuments } from '../database/visitDocuments';
import type { Dependencies } from '../dependencies';
import { scheduleNextPoll } from './scheduleNextPoll';

// A task that is this late was lost, or its worker stopped before it could schedule the next one.
const OVERDUE_AFTER_MS = 30 * SECOND_MS;

/** Enqueues a poll, which runs at once, for each Transaction whose task is missing. */
export async function pollOverdueTransactions(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const overdueQuery = database.transactions
    .where('nextPollAt', '<=', clock.now() - OVERDUE_AFTER_MS)
    .orderBy('nextPollAt');
  await visitDocuments(overdueQuery, (transaction) => scheduleNextPoll(dependencies, transaction));
}
