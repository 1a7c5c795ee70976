import type { Balances } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { requireOwnedDocument } from '../database/loadDocuments';
import type { TransactionDocument } from '../database/paymentCollections';
import { getBalances, loadWallet } from './loadWallet';

/** Reads the user's Transaction and balances from one consistent snapshot. */
export async function loadPaymentResult(
  { database, userId }: WalletContext,
  transactionId: string,
): Promise<{ transaction: TransactionDocument; balances: Balances }> {
  const reference = database.transactions.doc(transactionId);
  const [wallet, [stored]] = await loadWallet(database, database.firestore, userId, reference);
  return { transaction: requireOwnedDocument(stored, userId), balances: getBalances(wallet) };
}
