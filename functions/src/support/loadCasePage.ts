import { CASE_PAGE_SIZE, type CaseCursor } from '@aljihu/contracts';
import { FieldPath, type OrderByDirection, type Query } from 'firebase-admin/firestore';
import { queryPage } from '../database/queryDocuments';
import type { CaseDocument } from '../database/supportCollections';

interface CasePage {
  cases: CaseDocument[];
  nextCursor: CaseCursor | null;
}

/** Orders by openedAt and then id, so cases opened in the same millisecond are each listed once. */
export async function loadCasePage(
  query: Query<CaseDocument>,
  direction: OrderByDirection,
  cursor?: CaseCursor | null,
): Promise<CasePage> {
  const orderedQuery = query
    .orderBy('openedAt', direction)
    .orderBy(FieldPath.documentId(), direction);
  const pageQuery = cursor ? orderedQuery.startAfter(cursor.openedAt, cursor.id) : orderedQuery;
  const { documents, nextCursor } = await queryPage(pageQuery, CASE_PAGE_SIZE);
  return { cases: documents, nextCursor };
}
