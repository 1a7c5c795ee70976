import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { SupportContext } from '../api/context';
import { loadCaseDetail } from '../support/loadCaseDetail';
import { notifyDisputeUpdate } from './notifyDisputeUpdate';
import { loadUnresolvedDispute, resolveDispute } from './resolveDispute';

export async function declineDispute(
  context: SupportContext,
  { caseId, reason }: OperationInput<'declineDispute'>,
): Promise<OperationOutput<'declineDispute'>> {
  const { firestore } = context.database;
  const supportCase = await firestore.runTransaction(async (firestoreTransaction) => {
    const dispute = await loadUnresolvedDispute(context, firestoreTransaction, caseId);
    return resolveDispute(context, firestoreTransaction, dispute, {
      status: 'resolved_declined',
      message: reason,
    });
  });

  await notifyDisputeUpdate(context, supportCase);
  return loadCaseDetail(context, supportCase);
}
