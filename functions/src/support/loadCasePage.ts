import { CASE_PAGE_SIZE, type CaseCursor } from '@aljihu/contracts';
import { FieldPath, type OrderByDirection, type Query } from 'firebase-admin/firestore';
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
  const { docs } = await pageQuery.limit(CASE_PAGE_SIZE + 1).get();

  const cases = docs.slice(0, CASE_PAGE_SIZE).map((snapshot) => snapshot.data());
  const lastCase = docs.length > CASE_PAGE_SIZE ? cases.at(-1) : undefined;
  return { cases, nextCursor: lastCase ? { openedAt: lastCase.openedAt, id: lastCase.id } : null };
}
