import type { Transaction } from '@aljihu/contracts';
import { transactionSchema } from '@aljihu/contracts/schemas';
import type { Query } from 'firebase-admin/firestore';
import type { TransactionDocument } from './paymentCollections';

/**
 * Limits query to the fields that clients receive. Steps and search tokens are most of a document,
 * and decoding them would be a large part of a list's time.
 */
export function selectTransactionFields(query: Query<TransactionDocument>): Query<Transaction> {
  return query.select(...Object.keys(transactionSchema.shape)) as Query<Transaction>;
}
