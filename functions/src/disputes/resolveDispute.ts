import { FieldValue, type Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { SupportContext } from '../api/context';
import type { CaseDocument, DisputeDocument } from '../database/supportCollections';
import { createUnavailableActionError, loadUnresolvedCase } from '../support/loadCase';
import { writeCaseStatus } from '../support/writeCaseStatus';
import { isDispute } from './disputeRecords';

interface DisputeResolution {
  status: 'resolved_refund' | 'resolved_declined';
  message?: string | null;
}

export async function loadUnresolvedDispute(
  { database }: SupportContext,
  firestoreTransaction: FirestoreTransaction,
  caseId: string,
): Promise<DisputeDocument> {
  const supportCase = await loadUnresolvedCase(database, caseId, firestoreTransaction);
  if (!isDispute(supportCase)) {
    throw createUnavailableActionError(supportCase, 'is not a dispute');
  }
  return supportCase;
}

/** The card stays frozen: only its user unfreezes it, once openDisputeIds is empty. */
export function resolveDispute(
  context: SupportContext,
  firestoreTransaction: FirestoreTransaction,
  dispute: DisputeDocument,
  resolution: DisputeResolution,
): CaseDocument {
  if (dispute.frozenCardId !== null) {
    firestoreTransaction.update(context.database.cards.doc(dispute.frozenCardId), {
      openDisputeIds: FieldValue.arrayRemove(dispute.id),
    });
  }
  return writeCaseStatus(context, firestoreTransaction, dispute, resolution);
}
