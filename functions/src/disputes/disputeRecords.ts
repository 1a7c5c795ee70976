import type { Dispute, DisputeDetail } from '@aljihu/contracts';
import type { CardDocument } from '../database/cardCollections';
import type { Database } from '../database/createDatabase';
import { loadOwnedDocument } from '../database/loadDocuments';
import type { CaseDocument, DisputeDocument } from '../database/supportCollections';
import { loadOptionalDocument } from '../support/loadCaseSubjects';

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

/** Returns the card that supportCase froze, unless the user has since removed it. */
export async function loadFrozenCard(
  database: Database,
  { frozenCardId }: CaseDocument,
): Promise<CardDocument | null> {
  const card = await loadOptionalDocument(database.cards, frozenCardId);
  return card?.status === 'removed' ? null : card;
}

export async function loadDisputeDetail(
  database: Database,
  document: DisputeDocument,
): Promise<DisputeDetail> {
  const [transaction, card] = await Promise.all([
    loadOwnedDocument(database.transactions.doc(document.transactionId), document.userId),
    loadFrozenCard(database, document),
  ]);
  return { dispute: toDispute(document), transaction, card };
}
