import {
  ACTIVITY_PAGE_SIZE,
  getLagosMonth,
  type OperationInput,
  type OperationOutput,
} from '@aljihu/contracts';
import type { WalletContext } from '../api/context';
import { queryDocuments } from '../database/queryDocuments';
import { getMonthSummary } from './getMonthSummary';
import { planActivityQuery } from './planActivityQuery';

/** The most Transactions that one call reads. nextCursor resumes the search after them. */
const MAX_SCANNED_COUNT = 100;

export async function listTransactions(
  context: WalletContext,
  { cursor, ...filters }: OperationInput<'listTransactions'>,
): Promise<OperationOutput<'listTransactions'>> {
  const { query, predicates } = planActivityQuery(context, filters);
  const readLimit = predicates.length === 0 ? ACTIVITY_PAGE_SIZE + 1 : MAX_SCANNED_COUNT;
  const pageQuery = cursor ? query.startAfter(cursor.createdAt, cursor.id) : query;
  const [scanned, currentMonth] = await Promise.all([
    queryDocuments(pageQuery.limit(readLimit)),
    cursor ? null : getMonthSummary(context, { month: getLagosMonth(context.clock.now()) }),
  ]);

  const matches = scanned.filter((transaction) =>
    predicates.every((predicate) => predicate(transaction)),
  );
  const transactions = matches.slice(0, ACTIVITY_PAGE_SIZE);
  const lastConsumed =
    matches.length > ACTIVITY_PAGE_SIZE ? transactions.at(-1) : scanned[readLimit - 1];
  return { transactions, nextCursor: lastConsumed ?? null, currentMonth };
}
