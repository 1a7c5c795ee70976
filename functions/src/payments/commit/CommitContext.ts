import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { Database } from '../../database/createDatabase';
import type { TransactionDocument } from '../../database/paymentCollections';

/** What each writer of a commit needs. before is null for a new Transaction. */
export interface CommitContext {
  database: Database;
  firestoreTransaction: FirestoreTransaction;
  before: TransactionDocument | null;
  transaction: TransactionDocument;
  now: number;
}

/** Returns the amount by which the commit changes a value that derives from the Transaction. */
export function getDifference(
  { before, transaction }: CommitContext,
  getValue: (transaction: TransactionDocument) => number,
): number {
  return getValue(transaction) - (before ? getValue(before) : 0);
}
