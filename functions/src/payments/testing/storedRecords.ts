import { requireDocument } from '../../database/loadDocuments';
import type { TransactionDocument } from '../../database/paymentCollections';
import type { Dependencies } from '../../dependencies';

export async function loadTransactionDocument(
  { database }: Dependencies,
  { id }: { id: string },
): Promise<TransactionDocument> {
  const snapshot = await database.transactions.doc(id).get();
  return requireDocument(snapshot.data(), snapshot.ref.path);
}

export async function listCaseKinds({ database }: Dependencies): Promise<string[]> {
  return (await database.supportCases.get()).docs.map((snapshot) => snapshot.data().kind);
}
