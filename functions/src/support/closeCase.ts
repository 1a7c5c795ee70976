import type { OperationInput, OperationOutput } from '@aljihu/contracts';
import type { SupportContext } from '../api/context';
import { isDispute } from '../disputes/disputeRecords';
import { findBlockedStep, isAwaitingAgentDecision } from './caseRules';
import { createUnavailableActionError, loadUnresolvedCase } from './loadCase';
import { loadCaseDetail } from './loadCaseDetail';
import { loadCaseSubjects } from './loadCaseSubjects';
import { writeCaseStatus } from './writeCaseStatus';

export async function closeCase(
  context: SupportContext,
  { caseId, note }: OperationInput<'closeCase'>,
): Promise<OperationOutput<'closeCase'>> {
  const { database, clock } = context;

  const closedCase = await database.firestore.runTransaction(async (firestoreTransaction) => {
    const supportCase = await loadUnresolvedCase(database, caseId, firestoreTransaction);
    const subjects = await loadCaseSubjects(database, supportCase, firestoreTransaction);
    // No second case opens for the same fault, so closing this one would leave the user waiting.
    if (
      findBlockedStep(supportCase, subjects.transaction) ||
      isAwaitingAgentDecision(supportCase, subjects.device, clock.now()) ||
      isDispute(supportCase)
    ) {
      throw createUnavailableActionError(supportCase, 'needs a decision');
    }
    return writeCaseStatus(context, firestoreTransaction, supportCase, {
      status: 'resolved_closed',
      note,
    });
  });
  return loadCaseDetail(context, closedCase);
}
