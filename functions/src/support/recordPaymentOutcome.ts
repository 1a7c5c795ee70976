import { ApiError, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import type { SupportContext } from '../api/context';
import { commitAgentChange } from '../payments/commit/commitAgentChange';
import { resumeTransaction } from '../payments/resumeTransaction';
import { applyConfirmedOutcome } from '../payments/transitions/applyConfirmedOutcome';
import { findBlockedStep } from './caseRules';
import { createUnavailableActionError, loadUnresolvedCase } from './loadCase';
import { loadCaseDetail } from './loadCaseDetail';
import { loadCaseSubjects } from './loadCaseSubjects';
import { writeCaseStatus } from './writeCaseStatus';

export async function recordPaymentOutcome(
  context: SupportContext,
  input: OperationInput<'recordPaymentOutcome'>,
): Promise<OperationOutput<'recordPaymentOutcome'>> {
  const { database } = context;
  const { caseId, reference, outcome, note } = input;

  const { commit, resolvedCase } = await database.firestore.runTransaction(
    async (firestoreTransaction) => {
      const supportCase = await loadUnresolvedCase(database, caseId, firestoreTransaction);
      const { transaction } = await loadCaseSubjects(database, supportCase, firestoreTransaction);
      if (supportCase.category !== 'payments' || !transaction) {
        throw createUnavailableActionError(supportCase, 'has no blocked payment');
      }
      const step = findBlockedStep(supportCase, transaction);
      if (step?.request.reference !== reference) {
        throw new ApiError(
          'transaction_not_pending',
          `transactionId ${transaction.id} has no blocked step with the given reference`,
        );
      }
      return {
        commit: await commitAgentChange(context, firestoreTransaction, transaction.id, (change) =>
          applyConfirmedOutcome(change, input),
        ),
        resolvedCase: writeCaseStatus(context, firestoreTransaction, supportCase, {
          status: `resolved_outcome_${outcome}`,
          note,
        }),
      };
    },
  );

  await resumeTransaction(context, commit);
  return loadCaseDetail(context, resolvedCase);
}
