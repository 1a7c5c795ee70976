import type { Transaction } from 'firebase-admin/firestore';
import type { Database } from '../../database/createDatabase';
import { CONFIRMED_DRAFT_RETENTION_MS } from '../items/retention';

interface DraftOutcome {
  draftId: string;
  status: 'pending' | 'success' | 'failed' | 'reversed';
  /** Null for a card freeze. */
  transactionId: string | null;
  now: number;
}

/**
 * Records the status of the action that a draft led to. After a failure the draft can be confirmed
 * again until it expires.
 *
 * The write is a merge, so it needs no read and cannot fail the caller's commit. For a forgotten
 * draft it leaves a document with no userId, which no operation returns and the TTL policy deletes.
 */
export function writeDraftOutcome(
  firestoreTransaction: Transaction,
  database: Database,
  { draftId, status, transactionId, now }: DraftOutcome,
): void {
  const isDone = status === 'success';
  firestoreTransaction.set(
    database.assistantItems.doc(draftId),
    {
      kind: isDone ? 'action_done' : 'needs_confirm',
      transactionId: isDone || status === 'pending' ? transactionId : null,
      completedAt: isDone ? now : null,
      deleteAt: new Date(now + CONFIRMED_DRAFT_RETENTION_MS),
    },
    { merge: true },
  );
}
