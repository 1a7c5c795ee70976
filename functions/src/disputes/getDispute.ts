import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { loadOwnedDocument } from '../database/loadDocuments';
import { isDispute, loadDisputeDetail } from './disputeRecords';

export async function getDispute(
  { database, userId }: WalletContext,
  { caseId }: OperationInput<'getDispute'>,
): Promise<OperationOutput<'getDispute'>> {
  const supportCase = await loadOwnedDocument(database.supportCases.doc(caseId), userId);
  // Payment and device cases are internal to support.
  if (!isDispute(supportCase)) {
    throw new ApiError('not_found', `caseId ${caseId} is not a dispute`);
  }
  return loadDisputeDetail(database, supportCase);
}
