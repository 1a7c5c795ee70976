import { POINTS_PAGE_SIZE, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import { FieldPath } from 'firebase-admin/firestore';
import type { WalletContext } from '../api/context';
import { queryPage } from '../database/queryDocuments';

export async function listPointsEntries(
  { database, userId }: WalletContext,
  { source, cursor }: OperationInput<'listPointsEntries'>,
): Promise<OperationOutput<'listPointsEntries'>> {
  let query = database.pointsEntries.where('userId', '==', userId);
  if (source) {
    query = query.where('source', '==', source);
  }
  query = query.orderBy('createdAt', 'desc').orderBy(FieldPath.documentId(), 'desc');
  if (cursor) {
    query = query.startAfter(cursor.createdAt, cursor.id);
  }

  const { documents, nextCursor } = await queryPage(query, POINTS_PAGE_SIZE);
  return { entries: documents, nextCursor };
}
