import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadActiveCards } from '../cards/loadActiveCards';
import { loadOwnedDocument, requireOwnedDocument } from '../database/loadDocuments';
import { isDispute, toDispute } from './disputeRecords';

export async function getDispute(
  { database, userId }: WalletContext,
  { caseId }: OperationInput<'getDispute'>,
): Promise<OperationOutput<'getDispute'>> {
  const [supportCase, transactionSnapshots, cards] = await Promise.all([
    loadOwnedDocument(database.supportCases.doc(caseId), userId),
    database.transactions.where('disputeId', '==', caseId).limit(1).get(),
    loadActiveCards(database, userId),
  ]);
  // Payment and device cases are internal to support.
  if (!isDispute(supportCase)) {
    throw new ApiError('not_found', `caseId ${caseId} is not a dispute`);
  }
  return {
    dispute: toDispute(supportCase),
    transaction: requireOwnedDocument(transactionSnapshots.docs[0]?.data(), userId),
    card: cards.find(({ id }) => id === supportCase.frozenCardId) ?? null,
  };
}
