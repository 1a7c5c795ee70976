import { UNRESOLVED_CASE_STATUSES, type CaseStatus } from '@aljihu/contracts';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { SupportContext } from '../api/context';
import type { CaseDocument } from '../database/supportCollections';

interface StatusChange {
  status: CaseStatus;
  /** Text for the user. */
  message?: string | null;
  /** Text for other agents. */
  note?: string;
}

/** Changes the status, records the agent and the time, and returns the changed case. */
export function writeCaseStatus(
  { database, clock, agent }: SupportContext,
  firestoreTransaction: FirestoreTransaction,
  supportCase: CaseDocument,
  { status, message = null, note }: StatusChange,
): CaseDocument {
  const createdAt = clock.now();
  const changes = {
    status,
    isResolved: !UNRESOLVED_CASE_STATUSES.some((unresolvedStatus) => unresolvedStatus === status),
    history: [...supportCase.history, { status, message, agent, createdAt }],
    notes: note ? [...supportCase.notes, { text: note, agent, createdAt }] : supportCase.notes,
    updatedAt: createdAt,
  };
  firestoreTransaction.update(database.supportCases.doc(supportCase.id), changes);
  return { ...supportCase, ...changes };
}
