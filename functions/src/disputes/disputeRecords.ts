import type { Dispute } from '@aljihu/contracts';
import type { CaseDocument, DisputeDocument } from '../database/supportCollections';

export function isDispute(supportCase: CaseDocument): supportCase is DisputeDocument {
  return supportCase.category === 'disputes';
}

/** Copies only the fields that the user may see, which excludes notes and agents. */
export function toDispute(document: DisputeDocument): Dispute {
  const { id, reference, transactionId, kind, status, isResolved, openedAt } = document;
  const history = document.history.map(({ agent, ...event }) => event);
  const reason = document.description;
  return { id, reference, transactionId, kind, reason, status, isResolved, history, openedAt };
}
