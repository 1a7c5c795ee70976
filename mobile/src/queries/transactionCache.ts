import {
  addRepeatChip,
  MAX_HOME_CHIP_COUNT,
  MAX_HOME_TRANSACTION_COUNT,
  type ActivityPage,
  type Balances,
  type HomeSummary,
  type Transaction,
} from '@aljihu/contracts';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** The keys of the queries that hold Transactions. Search results are not persisted. */
export const HOME_QUERY_KEY = ['home'];
export const ACTIVITY_QUERY_KEY = ['activity'];
export const ACTIVITY_SEARCH_QUERY_KEY = ['activitySearch'];
export const TRANSACTION_QUERY_KEY = ['transaction'];

export interface TransactionUpdate {
  transaction: Transaction;
  balances?: Balances;
}

type ActivityPages = InfiniteData<ActivityPage>;

export function getTransactionQueryKey(transactionId: string): QueryKey {
  return [...TRANSACTION_QUERY_KEY, transactionId];
}

function upsertTransaction(transactions: Transaction[], transaction: Transaction): Transaction[] {
  const transactionById = new Map([...transactions, transaction].map((item) => [item.id, item]));
  return [...transactionById.values()].sort((first, second) => second.createdAt - first.createdAt);
}

function updateHome(
  home: HomeSummary,
  { transaction, balances = home.balances }: TransactionUpdate,
): HomeSummary {
  const latestTransactions = upsertTransaction(home.latestTransactions, transaction).slice(
    0,
    MAX_HOME_TRANSACTION_COUNT,
  );
  const isNewSuccess =
    transaction.status === 'success' &&
    latestTransactions.includes(transaction) &&
    !home.latestTransactions.some(
      ({ id, status }) => id === transaction.id && status === 'success',
    );
  return {
    ...home,
    balances,
    latestTransactions,
    pendingTransactions: upsertTransaction(home.pendingTransactions, transaction).filter(
      ({ status }) => status === 'pending',
    ),
    repeatChips: isNewSuccess
      ? addRepeatChip(home.repeatChips, transaction).slice(0, MAX_HOME_CHIP_COUNT)
      : home.repeatChips,
  };
}

function updateFirstMatchingPage(
  list: ActivityPages | undefined,
  transaction: Transaction,
  isMatchingPage: (page: ActivityPage) => boolean,
): ActivityPages | undefined {
  const matchingPage = list?.pages.find(isMatchingPage);
  if (!list || !matchingPage) {
    return undefined;
  }
  const transactions = upsertTransaction(matchingPage.transactions, transaction);
  return {
    ...list,
    pages: list.pages.map((page) => (page === matchingPage ? { ...page, transactions } : page)),
  };
}

function updateActivityLists(queryClient: QueryClient, transaction: Transaction): void {
  function containsTransaction(page: ActivityPage): boolean {
    return page.transactions.some(({ id }) => id === transaction.id);
  }

  function coversTransaction(page: ActivityPage): boolean {
    return containsTransaction(page) || transaction.createdAt > (page.nextCursor?.createdAt ?? 0);
  }

  queryClient.setQueryData<ActivityPages>(ACTIVITY_QUERY_KEY, (list) =>
    updateFirstMatchingPage(list, transaction, coversTransaction),
  );
  queryClient.setQueriesData<ActivityPages>({ queryKey: ACTIVITY_SEARCH_QUERY_KEY }, (list) =>
    updateFirstMatchingPage(list, transaction, containsTransaction),
  );
  // Only the server knows the month's totals and what matches a search. Each list asks when next shown.
  for (const queryKey of [ACTIVITY_QUERY_KEY, ACTIVITY_SEARCH_QUERY_KEY]) {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}

function listActivityTransactions(queryClient: QueryClient): Transaction[] {
  return [ACTIVITY_QUERY_KEY, ACTIVITY_SEARCH_QUERY_KEY]
    .flatMap((queryKey) => queryClient.getQueriesData<ActivityPages>({ queryKey }))
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.transactions);
}

function isCurrentInActivity(queryClient: QueryClient, { id, version }: Transaction): boolean {
  const copies = listActivityTransactions(queryClient).filter((copy) => copy.id === id);
  return copies.length > 0 && copies.every((copy) => copy.version === version);
}

function refreshOutdatedQueries(
  queryClient: QueryClient,
  before: Transaction | undefined,
  { transaction: after, balances }: TransactionUpdate,
): void {
  if (after.type === 'card_fee' && before?.status === 'pending' && after.status !== 'pending') {
    // The fee's outcome decides whether its card is added, and many queries list cards.
    void queryClient.invalidateQueries();
  } else if (
    (after.refund && !balances) ||
    queryClient.isFetching({ queryKey: HOME_QUERY_KEY }) > 0
  ) {
    // Home lacks the refund's balance, or its request in flight would restore the old balance.
    void queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });
  }
}

/** Returns the newest version of the Transaction that any query holds. */
export function findCachedTransaction(
  queryClient: QueryClient,
  transactionId: string,
): Transaction | undefined {
  const home = queryClient.getQueryData<HomeSummary>(HOME_QUERY_KEY);
  return [
    queryClient.getQueryData<Transaction>(getTransactionQueryKey(transactionId)) ?? [],
    home?.latestTransactions ?? [],
    home?.pendingTransactions ?? [],
    listActivityTransactions(queryClient),
  ]
    .flat()
    .filter(({ id }) => id === transactionId)
    .sort((first, second) => second.version - first.version)[0];
}

/**
 * Writes a server response to the receipt, Home and Activity, and returns the Transaction that the
 * cache then holds. A response that a newer version has overtaken changes nothing.
 */
export function storeTransaction(queryClient: QueryClient, update: TransactionUpdate): Transaction {
  const { transaction } = update;
  const cachedTransaction = findCachedTransaction(queryClient, transaction.id);
  if (cachedTransaction && cachedTransaction.version > transaction.version) {
    return cachedTransaction;
  }
  queryClient.setQueryData(getTransactionQueryKey(transaction.id), transaction);
  queryClient.setQueryData<HomeSummary>(HOME_QUERY_KEY, (home) => home && updateHome(home, update));
  if (!isCurrentInActivity(queryClient, transaction)) {
    updateActivityLists(queryClient, transaction);
  }
  if (cachedTransaction?.version !== transaction.version) {
    refreshOutdatedQueries(queryClient, cachedTransaction, update);
  }
  return transaction;
}
