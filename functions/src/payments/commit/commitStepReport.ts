import { requireDocument } from '../../database/loadDocuments';
import type { TransactionDocument } from '../../database/paymentCollections';
import type { Dependencies } from '../../dependencies';
import { loadWallet } from '../loadWallet';
import { applyStepReport, type StepReport } from '../transitions/applyStepReport';
import { commitChange, createChange, type TransactionCommit } from './commitChange';

/** Applies report to the stored Transaction in one Firestore transaction. */
export function commitStepReport(
  dependencies: Dependencies,
  { id, userId, cardId }: TransactionDocument,
  report: StepReport,
): Promise<TransactionCommit> {
  const { database } = dependencies;
  const reference = database.transactions.doc(id);
  // Only a resend depends on the card, so other commits do not lock its document.
  const cardReferences =
    cardId !== null && report.result.status === 'not_found' ? [database.cards.doc(cardId)] : [];

  return database.firestore.runTransaction(async (firestoreTransaction) => {
    const [wallet, [stored, card]] = await loadWallet(
      database,
      firestoreTransaction,
      userId,
      reference,
      ...cardReferences,
    );
    const before = requireDocument(stored, reference.path);
    const change = createChange(dependencies, before, wallet.rail.balanceKobo);
    applyStepReport(change, report, card?.frozen ?? false);
    return commitChange(dependencies, firestoreTransaction, { wallet, before }, change);
  });
}
