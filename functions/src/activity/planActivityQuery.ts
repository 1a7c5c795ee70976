import {
  DAY_MS,
  getLagosDayStart,
  type ActivityFilters,
  type Transaction,
} from '@aljihu/contracts';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import type { WalletContext } from '../api/context';
import type { TransactionDocument } from '../database/paymentCollections';
import { selectTransactionFields } from '../database/selectTransactionFields';
import { getQueryTokens } from '../search/searchTokens';

/** Only a search reads the internal fields. */
type ScannedTransaction = Transaction & Partial<TransactionDocument>;
type Predicate = (transaction: ScannedTransaction) => boolean;

interface EqualityFilter {
  field: 'type' | 'status' | 'sourceType' | 'cardId';
  value: string | null | undefined;
}

interface QueryPlan {
  /** Newest first. */
  query: Query<ScannedTransaction>;
  /** The filters that query does not apply. */
  predicates: Predicate[];
}

function listEqualityFilters({ type, status, source }: ActivityFilters): EqualityFilter[] {
  const filters: EqualityFilter[] = [
    { field: 'type', value: type },
    { field: 'status', value: status },
    source?.type === 'card'
      ? { field: 'cardId', value: source.cardId }
      : { field: 'sourceType', value: source?.type },
  ];
  return filters.filter(({ value }) => value);
}

function buildDateRangeQuery(
  { database, userId }: WalletContext,
  { fromDay, toDay }: ActivityFilters,
): Query<TransactionDocument> {
  let query = database.transactions.where('userId', '==', userId);
  if (fromDay) {
    query = query.where('createdAt', '>=', getLagosDayStart(fromDay));
  }
  if (toDay) {
    query = query.where('createdAt', '<', getLagosDayStart(toDay) + DAY_MS);
  }
  return query.orderBy('createdAt', 'desc').orderBy(FieldPath.documentId(), 'desc');
}

/**
 * Without search text, Firestore applies every filter. With it, Firestore applies one token and the
 * date range: each index on searchTokens costs one entry per token, so search uses only one.
 */
export function planActivityQuery(context: WalletContext, filters: ActivityFilters): QueryPlan {
  const dateRangeQuery = buildDateRangeQuery(context, filters);
  const equalityFilters = listEqualityFilters(filters);
  if (!filters.searchText) {
    const filteredQuery = equalityFilters.reduce(
      (query, { field, value }) => query.where(field, '==', value),
      dateRangeQuery,
    );
    return { query: selectTransactionFields(filteredQuery), predicates: [] };
  }

  // Text with no letter or digit has no token, and no Transaction holds the empty one.
  const [indexedToken = '', ...otherTokens] = getQueryTokens(filters.searchText);
  return {
    query: dateRangeQuery.where('searchTokens', 'array-contains', indexedToken),
    predicates: [
      ...otherTokens.map<Predicate>(
        (token) => (transaction) => transaction.searchTokens?.includes(token) ?? false,
      ),
      ...equalityFilters.map<Predicate>(
        ({ field, value }) =>
          (transaction) =>
            transaction[field] === value,
      ),
    ],
  };
}
