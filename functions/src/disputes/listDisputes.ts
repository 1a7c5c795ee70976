import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadDocuments, requireOwnedDocument } from '../database/loadDocuments';
import { loadCasePage } from '../support/loadCasePage';
import { isDispute, toDispute } from './disputeRecords';

export async function listDisputes(
  { database, userId }: WalletContext,
  { cursor }: OperationInput<'listDisputes'>,
): Promise<OperationOutput<'listDisputes'>> {
  const query = database.supportCases
    .where('userId', '==', userId)
    .where('category', '==', 'disputes');
  const { cases, nextCursor } = await loadCasePage(query, 'desc', cursor);
  const disputes = cases.filter(isDispute);
  if (disputes.length === 0) {
    return { entries: [], nextCursor };
  }

  const transactions = await loadDocuments(
    database.firestore,
    ...disputes.map((dispute) => database.transactions.doc(dispute.transactionId)),
  );
  const entries = disputes.map((dispute, index) => ({
    dispute: toDispute(dispute),
    transaction: requireOwnedDocument(transactions[index], userId),
  }));
  return { entries, nextCursor };
}
