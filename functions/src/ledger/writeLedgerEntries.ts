import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { Database } from '../database/createDatabase';
import type { RailDocument } from '../database/paymentCollections';
import type { LedgerEntry } from './LedgerEntry';
import { sumPostings } from './postings';

interface LedgerWrite {
  /** As read in the same Firestore transaction. */
  rail: RailDocument;
  transactionId: string;
  entries: LedgerEntry[];
  incomingChangeKobo: number;
  now: number;
}

/**
 * Appends entries and writes the Rail that results, which it returns. No other code writes a Rail.
 * An entry's id derives from its Transaction and event, so a repeated event fails the commit.
 */
export function writeLedgerEntries(
  database: Database,
  firestoreTransaction: FirestoreTransaction,
  { rail, transactionId, entries, incomingChangeKobo, now }: LedgerWrite,
): RailDocument {
  const { userId } = rail;
  let { balanceKobo } = rail;

  for (const entry of entries) {
    const id = `${transactionId}_${entry.event}`;
    const sumKobo = sumPostings(entry.postings);
    if (sumKobo !== 0) {
      throw new Error(`postings of ledger entry ${id} sum to ${sumKobo}, expected 0`);
    }
    const railChangeKobo = sumPostings(entry.postings.filter(({ account }) => account === 'rail'));
    balanceKobo += railChangeKobo;
    if (balanceKobo < 0) {
      throw new Error(`ledger entry ${id} makes balanceKobo ${balanceKobo}, expected at least 0`);
    }
    const document = { ...entry, id, userId, transactionId, railChangeKobo, createdAt: now };
    firestoreTransaction.create(database.ledgerEntries.doc(id), document);
  }

  const updatedRail = { userId, balanceKobo, incomingKobo: rail.incomingKobo + incomingChangeKobo };
  if (balanceKobo !== rail.balanceKobo || incomingChangeKobo !== 0) {
    firestoreTransaction.set(database.rails.doc(userId), updatedRail);
  }
  return updatedRail;
}
