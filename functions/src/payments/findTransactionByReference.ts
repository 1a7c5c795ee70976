import type { Database } from '../database/createDatabase';
import type { TransactionDocument } from '../database/paymentCollections';

export async function findTransactionByReference(
  database: Database,
  partnerReference: string,
): Promise<TransactionDocument | undefined> {
  const snapshots = await database.transactions
    .where('partnerReferences', 'array-contains', partnerReference)
    .limit(1)
    .get();
  return snapshots.docs[0]?.data();
}
