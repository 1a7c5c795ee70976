import {
  ApiError,
  MAX_CASE_UPDATE_COUNT,
  type OperationInput,
  type OperationOutput,
} from '@aljihu/contracts';
import type { SupportContext } from '../api/context';
import { isDispute } from '../disputes/disputeRecords';
import { notifyDisputeUpdate } from '../disputes/notifyDisputeUpdate';
import { getCase } from './getCase';
import { createUnavailableActionError, loadUnresolvedCase } from './loadCase';
import { writeCaseStatus } from './writeCaseStatus';

export async function updateCaseStatus(
  context: SupportContext,
  { caseId, status, message = null }: OperationInput<'updateCaseStatus'>,
): Promise<OperationOutput<'updateCaseStatus'>> {
  const { database } = context;
  const changedCase = await database.firestore.runTransaction(async (firestoreTransaction) => {
    const supportCase = await loadUnresolvedCase(database, caseId, firestoreTransaction);
    if (message !== null && !isDispute(supportCase)) {
      throw createUnavailableActionError(supportCase, 'is internal, so no user can read message');
    }
    // A retry must not add a second event or send a second push.
    const hasNewMessage = message !== null && message !== supportCase.history.at(-1)?.message;
    if (status === supportCase.status && !hasNewMessage) {
      return null;
    }
    if (supportCase.history.length >= MAX_CASE_UPDATE_COUNT) {
      throw new ApiError(
        'case_limit_reached',
        `caseId ${caseId} has the maximum of ${MAX_CASE_UPDATE_COUNT} history events`,
        { maxCount: MAX_CASE_UPDATE_COUNT },
      );
    }
    return writeCaseStatus(context, firestoreTransaction, supportCase, { status, message });
  });

  if (changedCase) {
    await notifyDisputeUpdate(context, changedCase);
  }
  return getCase(context, { caseId });
}
