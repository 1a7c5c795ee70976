import type { Dependencies } from '../dependencies';
import { advanceTransaction } from './advanceTransaction';
import { findTransactionByReference } from './findTransactionByReference';
import { getStepByReference } from './steps';

/** A declined authorization has no Transaction. reconcileLedger reports any other unknown reference. */
export async function advanceByReference(
  dependencies: Dependencies,
  reference: string,
): Promise<void> {
  const transaction = await findTransactionByReference(dependencies.database, reference);
  if (transaction) {
    await advanceTransaction(dependencies, transaction, getStepByReference(transaction, reference));
  }
}
