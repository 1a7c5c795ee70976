import type { TransactionDocument } from '../../database/paymentCollections';
import type { Dependencies } from '../../dependencies';
import { commitAgentChange } from '../commit/commitAgentChange';
import { resumeTransaction } from '../resumeTransaction';
import { applyDisputeRefund } from '../transitions/applyDisputeRefund';

/** Runs the engine's part of refundDispute, with no case and no agent account. */
export async function refundTransaction(
  dependencies: Dependencies,
  { id }: { id: string },
): Promise<TransactionDocument> {
  const commit = await dependencies.database.firestore.runTransaction((firestoreTransaction) =>
    commitAgentChange(dependencies, firestoreTransaction, id, applyDisputeRefund),
  );
  return (await resumeTransaction(dependencies, commit)).transaction;
}
