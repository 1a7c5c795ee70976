import type { Balances } from '@aljihu/contracts';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import { writeDraftOutcome } from '../../assistant/drafts/writeDraftOutcome';
import type { Invite, TransactionDocument } from '../../database/paymentCollections';
import type { Dependencies } from '../../dependencies';
import { writeLedgerEntries } from '../../ledger/writeLedgerEntries';
import { writePoints } from '../../points/writePoints';
import { openPaymentCase } from '../../support/openCase';
import { getBalances, type Wallet } from '../loadWallet';
import type { TransactionChange } from '../transitions/TransactionChange';
import { buildTransactionSearchTokens } from './buildTransactionSearchTokens';
import { getDifference, type CommitContext } from './CommitContext';
import { writeShortcuts } from './writeShortcuts';
import { writeDailyUsage, writeMonthTotal } from './writeTotals';

/** What one Firestore transaction wrote. Pass it to resumeTransaction after that has committed. */
export interface TransactionCommit {
  /** Null for a new Transaction. */
  before: TransactionDocument | null;
  transaction: TransactionDocument;
  balances: Balances;
  rewardedInvite: Invite | null;
}

export function createChange(
  { clock, partner }: Dependencies,
  transaction: TransactionDocument,
  railBalanceKobo: number,
): TransactionChange {
  return {
    transaction: structuredClone(transaction),
    entries: [],
    supportCase: null,
    now: clock.now(),
    railBalanceKobo,
    createReference: (kind) => partner.money.createReference(kind),
  };
}

/** Returns the commit of a Firestore transaction that found its work already done. */
export function createEmptyCommit(
  wallet: Wallet,
  transaction: TransactionDocument,
): TransactionCommit {
  return { before: transaction, transaction, balances: getBalances(wallet), rewardedInvite: null };
}

function getIncomingKobo({ type, status, amountKobo }: TransactionDocument): number {
  return type === 'top_up' && status === 'pending' ? amountKobo : 0;
}

/** A card is added, or discarded, in the commit that ends its fee's pending status. */
function writeCardStatus(context: CommitContext): void {
  const { type, status, cardId } = context.transaction;
  const isBecomingFinal = context.before?.status === 'pending' && status !== 'pending';
  if (type === 'card_fee' && cardId !== null && isBecomingFinal) {
    context.firestoreTransaction.update(context.database.cards.doc(cardId), {
      status: status === 'success' ? 'active' : 'removed',
    });
  }
}

/**
 * Writes the Transaction with everything that follows from it. Limits, totals and points derive
 * from the difference between before and change.transaction, so each is applied exactly once.
 * firestoreTransaction must have read wallet and before, and must not have written yet.
 */
export async function commitChange(
  dependencies: Dependencies,
  firestoreTransaction: FirestoreTransaction,
  { wallet, before }: { wallet: Wallet; before: TransactionDocument | null },
  { transaction, entries, supportCase, now }: TransactionChange,
): Promise<TransactionCommit> {
  const { database } = dependencies;
  const { id: transactionId, draftId, status } = transaction;
  const context: CommitContext = { database, firestoreTransaction, before, transaction, now };

  if (supportCase) {
    await openPaymentCase(dependencies, firestoreTransaction, supportCase);
  }
  if (transaction.amountKobo !== before?.amountKobo) {
    transaction.searchTokens = buildTransactionSearchTokens(transaction);
  }
  firestoreTransaction.set(database.transactions.doc(transactionId), transaction);
  const rail = writeLedgerEntries(database, firestoreTransaction, {
    rail: wallet.rail,
    transactionId,
    entries,
    incomingChangeKobo: getDifference(context, getIncomingKobo),
    now,
  });
  const { pointsAccount, rewardedInvite } = writePoints(context, wallet.pointsAccount);
  writeDailyUsage(context);
  writeMonthTotal(context);
  writeShortcuts(context, wallet.shortcuts);
  writeCardStatus(context);
  if (draftId !== null && status !== before?.status) {
    writeDraftOutcome(firestoreTransaction, database, { draftId, status, transactionId, now });
  }
  return { before, transaction, balances: getBalances({ rail, pointsAccount }), rewardedInvite };
}
