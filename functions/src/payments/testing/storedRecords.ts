import { loadRequiredDocument } from '../../database/loadDocuments';
import type { TransactionDocument } from '../../database/paymentCollections';
import type { Dependencies } from '../../dependencies';

export function loadTransactionDocument(
  { database }: Dependencies,
  { id }: { id: string },
): Promise<TransactionDocument> {
  return loadRequiredDocument(database.transactions.doc(id));
}

export async function listCaseKinds({ database }: Dependencies): Promise<string[]> {
  return (await database.supportCases.get()).docs.map((snapshot) => snapshot.data().kind);
}
