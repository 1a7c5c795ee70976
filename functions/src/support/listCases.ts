import type { CaseCategory, OperationInput, OperationOutput } from '@aljihu/contracts';
import type { SupportContext } from '../api/context';
import type { Database } from '../database/createDatabase';
import { loadCasePage } from './loadCasePage';

export async function listCases(
  { database }: SupportContext,
  { isResolved, category, cursor }: OperationInput<'listCases'>,
): Promise<OperationOutput<'listCases'>> {
  const statusQuery = database.supportCases.where('isResolved', '==', isResolved);
  const query = category ? statusQuery.where('category', '==', category) : statusQuery;

  const [page, disputes, devices, payments] = await Promise.all([
    loadCasePage(query, isResolved ? 'desc' : 'asc', cursor),
    countUnresolvedCases(database, 'disputes'),
    countUnresolvedCases(database, 'devices'),
    countUnresolvedCases(database, 'payments'),
  ]);
  return { ...page, unresolvedCounts: { disputes, devices, payments } };
}

async function countUnresolvedCases(database: Database, category: CaseCategory): Promise<number> {
  const snapshot = await database.supportCases
    .where('isResolved', '==', false)
    .where('category', '==', category)
    .count()
    .get();
  return snapshot.data().count;
}
