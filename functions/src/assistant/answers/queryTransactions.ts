import {
  DAY_MS,
  getLagosDay,
  getLagosMonth,
  isRailCredit,
  TRANSACTION_TYPES,
  type AssistantPaymentType,
} from '@aljihu/contracts';
import { AggregateField, type Query } from 'firebase-admin/firestore';
import type { WalletContext } from '../../api/context';
import { loadDocuments } from '../../database/loadDocuments';
import type { TransactionDocument } from '../../database/paymentCollections';
import type { TimeRange } from './periods';

export interface TransactionFilter {
  type: AssistantPaymentType | undefined;
  range: TimeRange | undefined;
  /** A Transaction matches when it holds one of these. An empty list matches all. */
  searchTokens: string[];
}

const MAX_CANDIDATE_COUNT = 20;
const SPENDING_TYPES = TRANSACTION_TYPES.filter((type) => !isRailCredit(type));

function buildQuery(
  { database, userId }: WalletContext,
  { range, searchTokens }: TransactionFilter,
): Query<TransactionDocument, TransactionDocument> {
  let query = database.transactions.where('userId', '==', userId);
  if (searchTokens.length > 0) {
    query = query.where('searchTokens', 'array-contains-any', searchTokens);
  }
  if (range) {
    query = query.where('createdAt', '>=', range.startAt).where('createdAt', '<', range.endAt);
  }
  return query;
}

/** Returns the latest Transactions that match filter, newest first. */
export async function loadLatestTransactions(
  context: WalletContext,
  filter: TransactionFilter,
): Promise<TransactionDocument[]> {
  const query = buildQuery(context, filter).orderBy('createdAt', 'desc').limit(MAX_CANDIDATE_COUNT);
  const snapshots = await (filter.type ? query.where('type', '==', filter.type) : query).get();
  return snapshots.docs.map((snapshot) => snapshot.data());
}

/** Returns the Lagos months that make up range, or none if it starts or ends within a month. */
function listWholeMonths({ startAt, endAt }: TimeRange): string[] {
  if (![startAt, endAt].every((timestamp) => getLagosDay(timestamp).endsWith('-01'))) {
    return [];
  }
  const dayCount = (endAt - startAt) / DAY_MS;
  return [
    ...new Set(
      Array.from({ length: dayCount }, (_, index) => getLagosMonth(startAt + index * DAY_MS)),
    ),
  ];
}

/** Sums the successful payments that match filter. It reads month totals where they suffice. */
export async function sumSpendingKobo(
  context: WalletContext,
  filter: TransactionFilter & { range: TimeRange },
): Promise<number> {
  const { database, userId } = context;
  const types = filter.type ? [filter.type] : SPENDING_TYPES;
  const months = filter.searchTokens.length === 0 ? listWholeMonths(filter.range) : [];
  if (months.length > 0) {
    const references = months.map((month) => database.monthTotals.doc(`${userId}_${month}`));
    const monthTotals = await loadDocuments(database.firestore, ...references);
    return monthTotals
      .flatMap((monthTotal) => types.map((type) => monthTotal?.totalKoboByType[type] ?? 0))
      .reduce((sum, totalKobo) => sum + totalKobo, 0);
  }
  const snapshot = await buildQuery(context, filter)
    .where('status', '==', 'success')
    .where('type', 'in', types)
    .aggregate({ totalKobo: AggregateField.sum('totalKobo') })
    .get();
  return snapshot.data().totalKobo;
}
