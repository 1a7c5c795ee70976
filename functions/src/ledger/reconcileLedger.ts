import { MINUTE_MS } from '@aljihu/contracts';
import type { Dependencies } from '../dependencies';
import { reconcileBalances } from './reconcileBalances';
import { reconcilePartnerRecords } from './reconcilePartnerRecords';

// An entry's createdAt precedes its commit, so consecutive runs overlap.
const ENTRY_OVERLAP_MS = 10 * MINUTE_MS;

/**
 * Compares the partner's changed records with our Transactions, then each balance with its entries.
 * Each part saves its checkpoint when it ends, so a run that fails repeats only the unfinished part.
 */
export async function reconcileLedger(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const startedAt = clock.now();
  const checkpointReference = database.reconciliationCheckpoints.doc('latest');
  const { recordsChangedSince = 0, entriesCreatedSince = 0 } =
    (await checkpointReference.get()).data() ?? {};

  await checkpointReference.set({
    recordsChangedSince: await reconcilePartnerRecords(dependencies, recordsChangedSince),
    entriesCreatedSince,
  });
  await reconcileBalances(dependencies, entriesCreatedSince);
  await checkpointReference.update({ entriesCreatedSince: startedAt - ENTRY_OVERLAP_MS });
}
