import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { SupportContext } from '../api/context';
import { commitAgentChange } from '../payments/commit/commitAgentChange';
import { resumeTransaction } from '../payments/resumeTransaction';
import { applyDisputeRefund } from '../payments/transitions/applyDisputeRefund';
import { loadCaseDetail } from '../support/loadCaseDetail';
import { notifyDisputeUpdate } from './notifyDisputeUpdate';
import { loadUnresolvedDispute, resolveDispute } from './resolveDispute';

/** The refund and the resolution share one commit, so concurrent decisions cannot both apply. */
export async function refundDispute(
  context: SupportContext,
  { caseId, message }: OperationInput<'refundDispute'>,
): Promise<OperationOutput<'refundDispute'>> {
  const { commit, supportCase } = await context.database.firestore.runTransaction(
    async (firestoreTransaction) => {
      const dispute = await loadUnresolvedDispute(context, firestoreTransaction, caseId);
      return {
        commit: await commitAgentChange(
          context,
          firestoreTransaction,
          dispute.transactionId,
          applyDisputeRefund,
        ),
        supportCase: resolveDispute(context, firestoreTransaction, dispute, {
          status: 'resolved_refund',
          message,
        }),
      };
    },
  );

  await Promise.all([
    resumeTransaction(context, commit),
    notifyDisputeUpdate(context, supportCase),
  ]);
  return loadCaseDetail(context, supportCase);
}
