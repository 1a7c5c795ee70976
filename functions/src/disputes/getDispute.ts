import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadActiveCards } from '../cards/loadCards';
import { loadOwnedDocument, requireOwnedDocument } from '../database/loadDocuments';
import { findDocument } from '../database/queryDocuments';
import { isDispute, toDispute } from './disputeRecords';

export async function getDispute(
  { database, userId }: WalletContext,
  { caseId }: OperationInput<'getDispute'>,
): Promise<OperationOutput<'getDispute'>> {
  const [supportCase, transaction, cards] = await Promise.all([
    loadOwnedDocument(database.supportCases.doc(caseId), userId),
    findDocument(database.transactions.where('disputeId', '==', caseId)),
    loadActiveCards(database, userId),
  ]);
  // Payment and device cases are internal to support.
  if (!isDispute(supportCase)) {
    throw new ApiError('not_found', `caseId ${caseId} is not a dispute`);
  }
  return {
    dispute: toDispute(supportCase),
    transaction: requireOwnedDocument(transaction, userId),
    card: cards.find(({ id }) => id === supportCase.frozenCardId) ?? null,
  };
}
