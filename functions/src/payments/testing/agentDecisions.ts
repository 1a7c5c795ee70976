import type { TransactionDocument } from '../../database/paymentCollections';
import type { Dependencies } from '../../dependencies';
import { recordConfirmedOutcome } from '../recordConfirmedOutcome';
import { refundDisputedTransaction } from '../refundDisputedTransaction';
import { resumeTransaction } from '../resumeTransaction';
import { getCurrentStep } from '../steps';
import { loadTransactionDocument } from './storedRecords';

type ConfirmedOutcome = Parameters<typeof recordConfirmedOutcome>[2];

// These run the engine's part of a support operation, with no case and no agent account.
export async function refundTransaction(
  dependencies: Dependencies,
  { id }: { id: string },
): Promise<TransactionDocument> {
  const commit = await dependencies.database.firestore.runTransaction((firestoreTransaction) =>
    refundDisputedTransaction(dependencies, firestoreTransaction, id),
  );
  return (await resumeTransaction(dependencies, commit)).transaction;
}

export async function recordOutcome(
  dependencies: Dependencies,
  { id }: { id: string },
  fields: Partial<ConfirmedOutcome>,
): Promise<TransactionDocument> {
  const document = await loadTransactionDocument(dependencies, { id });
  const commit = await dependencies.database.firestore.runTransaction((firestoreTransaction) =>
    recordConfirmedOutcome(dependencies, firestoreTransaction, {
      transactionId: id,
      reference: getCurrentStep(document)?.request.reference ?? '',
      outcome: 'success',
      amountKobo: document.totalKobo,
      token: null,
      ...fields,
    }),
  );
  return (await resumeTransaction(dependencies, commit)).transaction;
}
