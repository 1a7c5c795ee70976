import type { Dependencies } from '../dependencies';
import { advanceTransaction } from './advanceTransaction';
import { isPollDue } from './transitions/pollSchedule';

/** A repeated or superseded task finds no poll due, so each Transaction keeps one series of polls. */
export async function pollTransaction(
  dependencies: Dependencies,
  transactionId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  const transaction = (await database.transactions.doc(transactionId).get()).data();
  if (transaction && isPollDue(transaction, clock.now())) {
    await advanceTransaction(dependencies, transaction);
  }
}
