import type { Database } from '../database/createDatabase';
import type { TransactionDocument } from '../database/paymentCollections';
import { findDocument } from '../database/queryDocuments';

export function findTransactionByReference(
  database: Database,
  partnerReference: string,
): Promise<TransactionDocument | undefined> {
  return findDocument(
    database.transactions.where('partnerReferences', 'array-contains', partnerReference),
  );
}
