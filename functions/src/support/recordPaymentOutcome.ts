import {
  ApiError,
  isPowerTokenStep,
  type OperationInput,
  type OperationOutput,
} from '@aljihu/contracts';
import type { SupportContext } from '../api/context';
import { recordConfirmedOutcome } from '../payments/recordConfirmedOutcome';
import { resumeTransaction } from '../payments/resumeTransaction';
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
  const { caseId, reference, outcome, amountKobo, token = null, note } = input;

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
      // A step opens one case, so a token that is still missing after it would go unnoticed.
      if (outcome === 'success' && token === null && isPowerTokenStep(transaction, step)) {
        throw new ApiError(
          'invalid_input',
          'token is null for a successful prepaid power purchase',
        );
      }
      return {
        commit: await recordConfirmedOutcome(context, firestoreTransaction, {
          transactionId: transaction.id,
          reference,
          outcome,
          amountKobo,
          token,
        }),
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
