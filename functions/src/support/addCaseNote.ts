import {
  ApiError,
  MAX_CASE_NOTE_COUNT,
  MINUTE_MS,
  type OperationInput,
  type OperationOutput,
} from '@aljihu/contracts';
import type { SupportContext } from '../api/context';
import type { CaseDocument } from '../database/supportCollections';
import { loadCase } from './loadCase';
import { loadCaseDetail } from './loadCaseDetail';

type CaseNote = CaseDocument['notes'][number];

const RETRY_WINDOW_MS = 5 * MINUTE_MS;

/** A resolved case also accepts notes, for what the partner or the bank reports afterwards. */
export async function addCaseNote(
  context: SupportContext,
  { caseId, note: text }: OperationInput<'addCaseNote'>,
): Promise<OperationOutput<'addCaseNote'>> {
  const { database, clock, agent } = context;
  const note = { text, agent, createdAt: clock.now() };

  const changedCase = await database.firestore.runTransaction(async (firestoreTransaction) => {
    const supportCase = await loadCase(database, caseId, firestoreTransaction);
    if (supportCase.notes.some((earlierNote) => isRetryOf(earlierNote, note))) {
      return supportCase;
    }
    if (supportCase.notes.length >= MAX_CASE_NOTE_COUNT) {
      throw new ApiError(
        'case_limit_reached',
        `caseId ${caseId} has the maximum of ${MAX_CASE_NOTE_COUNT} notes`,
        { maxCount: MAX_CASE_NOTE_COUNT },
      );
    }
    const changes = { notes: [...supportCase.notes, note], updatedAt: note.createdAt };
    firestoreTransaction.update(database.supportCases.doc(caseId), changes);
    return { ...supportCase, ...changes };
  });
  return loadCaseDetail(context, changedCase);
}

function isRetryOf(earlierNote: CaseNote, note: CaseNote): boolean {
  return (
    note.text === earlierNote.text &&
    note.agent.id === earlierNote.agent.id &&
    note.createdAt - earlierNote.createdAt < RETRY_WINDOW_MS
  );
}
