import {
  AggregateField,
  type Query,
  type Transaction as FirestoreTransaction,
} from 'firebase-admin/firestore';
import type { LedgerEntryDocument } from '../database/paymentCollections';
import { visitDocuments } from '../database/visitDocuments';
import type { Dependencies } from '../dependencies';
import { loadWallet } from '../payments/loadWallet';
import { sumPostings } from './postings';
import { reportDifference } from './reportDifference';

async function sumField(
  firestoreTransaction: FirestoreTransaction,
  query: Query,
  field: string,
): Promise<number> {
  const aggregation = query.aggregate({ sum: AggregateField.sum(field) });
  return (await firestoreTransaction.get(aggregation)).data().sum;
}

async function reconcileUser(dependencies: Dependencies, userId: string): Promise<void> {
  const { database } = dependencies;
  const ledgerEntries = database.ledgerEntries.where('userId', '==', userId);
  const pointsEntries = database.pointsEntries.where('userId', '==', userId);
  // A read-only transaction sees one snapshot, and blocks no payment.
  const [[{ rail, pointsAccount }], expectedKobo, expectedPoints] =
    await database.firestore.runTransaction(
      (firestoreTransaction) =>
        Promise.all([
          loadWallet(database, firestoreTransaction, userId),
          sumField(firestoreTransaction, ledgerEntries, 'railChangeKobo'),
          sumField(firestoreTransaction, pointsEntries, 'points'),
        ]),
      { readOnly: true },
    );

  const { balanceKobo } = rail;
  if (balanceKobo !== expectedKobo) {
    await reportDifference(dependencies, {
      key: `rail_${userId}_${balanceKobo - expectedKobo}`,
      userId,
      amountKobo: Math.abs(balanceKobo - expectedKobo),
      description: `The Rail has balanceKobo ${balanceKobo}, and its entries sum to ${expectedKobo}.`,
    });
  }
  const { points } = pointsAccount;
  if (points !== expectedPoints) {
    await reportDifference(dependencies, {
      key: `points_${userId}_${points - expectedPoints}`,
      userId,
      description: `The points total is ${points}, and its entries sum to ${expectedPoints}.`,
    });
  }
}

async function reconcileEntry(
  dependencies: Dependencies,
  { id, userId, transactionId, postings }: LedgerEntryDocument,
): Promise<void> {
  const sumKobo = sumPostings(postings);
  if (sumKobo !== 0) {
    await reportDifference(dependencies, {
      key: `entry_${id}`,
      userId,
      transactionId,
      amountKobo: Math.abs(sumKobo),
      description: `The postings of ledger entry ${id} sum to ${sumKobo}, expected 0.`,
    });
  }
}

/** Checks that each new entry sums to zero, and that each user's totals equal their entries. */
export async function reconcileBalances(
  dependencies: Dependencies,
  entriesCreatedSince: number,
): Promise<void> {
  const { ledgerEntries, users } = dependencies.database;
  const newEntries = ledgerEntries.where('createdAt', '>=', entriesCreatedSince);
  await visitDocuments(newEntries.orderBy('createdAt'), (entry) =>
    reconcileEntry(dependencies, entry),
  );
  await visitDocuments(users, (user) => reconcileUser(dependencies, user.id));
}
