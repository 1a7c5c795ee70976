import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import { loadRequiredDocument } from '../../database/loadDocuments';
import type { Dependencies } from '../../dependencies';
import { loadWallet } from '../loadWallet';
import { updatePollSchedule } from '../transitions/pollSchedule';
import type { TransactionChange } from '../transitions/TransactionChange';
import { commitChange, createChange, type TransactionCommit } from './commitChange';

/**
 * Applies a support agent's decision inside the Firestore transaction that records it on the case,
 * after that transaction's last read and before its first write.
 */
export async function commitAgentChange(
  dependencies: Dependencies,
  firestoreTransaction: FirestoreTransaction,
  transactionId: string,
  applyDecision: (change: TransactionChange) => void,
): Promise<TransactionCommit> {
  const { database } = dependencies;
  const reference = database.transactions.doc(transactionId);
  const before = await loadRequiredDocument(reference, firestoreTransaction);
  const [wallet] = await loadWallet(database, firestoreTransaction, before.userId);

  const change = createChange(dependencies, before, wallet.rail.balanceKobo);
  applyDecision(change);
  updatePollSchedule(change);
  return commitChange(dependencies, firestoreTransaction, { wallet, before }, change);
}
