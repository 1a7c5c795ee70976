import { POINTS_PAGE_SIZE, type OperationInput, type OperationOutput } from '@aljihu/contracts';
import { FieldPath } from 'firebase-admin/firestore';
import type { WalletContext } from '../api/context';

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

  const snapshots = await query.limit(POINTS_PAGE_SIZE + 1).get();
  const entries = snapshots.docs.slice(0, POINTS_PAGE_SIZE).map((snapshot) => snapshot.data());
  const hasNextPage = snapshots.size > POINTS_PAGE_SIZE;
  return { entries, nextCursor: hasNextPage ? (entries.at(-1) ?? null) : null };
}
