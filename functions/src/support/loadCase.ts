import { ApiError } from '@aljihu/contracts';
import type { Transaction as FirestoreTransaction } from 'firebase-admin/firestore';
import type { Database } from '../database/createDatabase';
import { loadDocument } from '../database/loadDocuments';
import type { CaseDocument } from '../database/supportCollections';

export async function loadCase(
  database: Database,
  caseId: string,
  firestoreTransaction?: FirestoreTransaction,
): Promise<CaseDocument> {
  const supportCase = await loadDocument(database.supportCases.doc(caseId), firestoreTransaction);
  if (!supportCase) {
    throw new ApiError('not_found', `caseId ${caseId} does not exist`);
  }
  return supportCase;
}

export async function loadUnresolvedCase(
  database: Database,
  caseId: string,
  firestoreTransaction: FirestoreTransaction,
): Promise<CaseDocument> {
  const supportCase = await loadCase(database, caseId, firestoreTransaction);
  if (supportCase.isResolved) {
    throw new ApiError('case_resolved', `caseId ${caseId} has status ${supportCase.status}`);
  }
  return supportCase;
}

export function createUnavailableActionError({ id, kind }: CaseDocument, cause: string): ApiError {
  return new ApiError('case_action_unavailable', `caseId ${id} of kind ${kind} ${cause}`);
}
