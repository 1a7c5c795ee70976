import { QueryObserver } from '@tanstack/react-query';
import { buildTransaction } from '../testing/buildTransaction';
import { createQueryClient } from './createQueryClient';
import {
  ACTIVITY_QUERY_KEY,
  ACTIVITY_SEARCH_QUERY_KEY,
  HOME_QUERY_KEY,
  storeTransaction,
} from './transactionCache';

const SEARCH_QUERY_KEY = [...ACTIVITY_SEARCH_QUERY_KEY, { searchText: 'ada' }];
const BALANCES = { railKobo: 700, points: 5 };
const pending = buildTransaction({ id: 'pending', status: 'pending', version: 2, createdAt: 2000 });

/** Home, Activity and a search each hold `pending`, and older pages are not loaded. */
function createCacheFixture() {
  const queryClient = createQueryClient();
  const list = { pages: [{ transactions: [pending], nextCursor: pending }], pageParams: [null] };
  queryClient.setQueryData(ACTIVITY_QUERY_KEY, list);
  queryClient.setQueryData(SEARCH_QUERY_KEY, list);
  queryClient.setQueryData(HOME_QUERY_KEY, {
    balances: { railKobo: 0, points: 0 },
    latestTransactions: [pending],
    pendingTransactions: [pending],
    repeatChips: [],
  });
  return {
    queryClient,
    storeResponse: (fields) =>
      storeTransaction(queryClient, { transaction: buildTransaction(fields), balances: BALANCES }),
    getHome: () => queryClient.getQueryData(HOME_QUERY_KEY),
    getList: (queryKey = ACTIVITY_QUERY_KEY) =>
      queryClient.getQueryData(queryKey).pages[0].transactions,
  };
}

test('a new payment leads Home and Activity', () => {
  const { storeResponse, getHome, getList } = createCacheFixture();

  storeResponse({ id: 'new', createdAt: 3000 });

  expect(getHome()).toMatchObject({
    balances: BALANCES,
    latestTransactions: [{ id: 'new' }, pending],
  });
  expect(getList()).toMatchObject([{ id: 'new' }, pending]);
});

test('a new payment is not added to search results', () => {
  const { storeResponse, getList } = createCacheFixture();

  storeResponse({ id: 'new', createdAt: 3000 });

  expect(getList(SEARCH_QUERY_KEY)).toEqual([pending]);
});

test('a settled payment changes in every list, and is no longer pending on Home', () => {
  const { storeResponse, getHome, getList } = createCacheFixture();

  const settled = storeResponse({ ...pending, status: 'success', version: 3 });

  expect(getHome()).toMatchObject({ pendingTransactions: [], latestTransactions: [settled] });
  expect([getList(), getList(SEARCH_QUERY_KEY)]).toEqual([[settled], [settled]]);
});

test('an overtaken response changes nothing', () => {
  const { storeResponse, getHome } = createCacheFixture();
  const home = getHome();

  expect(storeResponse({ ...pending, version: 1 })).toEqual(pending);
  expect(getHome()).toBe(home);
});

test('a Transaction older than the loaded pages leaves no gap in Activity', () => {
  const { storeResponse, getList } = createCacheFixture();

  storeResponse({ id: 'old', createdAt: 1000 });

  expect(getList()).toEqual([pending]);
});

test('a successful purchase adds its repeat chip', () => {
  const { storeResponse, getHome } = createCacheFixture();

  storeResponse({ type: 'airtime', target: '+2348031234567' });

  expect(getHome().repeatChips).toMatchObject([{ type: 'airtime', target: '+2348031234567' }]);
});

test('a Home request in flight restarts when a payment changes', () => {
  const { queryClient, storeResponse } = createCacheFixture();
  const queryFn = jest.fn(() => new Promise(() => {}));
  new QueryObserver(queryClient, { queryKey: HOME_QUERY_KEY, queryFn, staleTime: 0 }).subscribe(
    () => {},
  );

  storeResponse({ ...pending, status: 'success', version: 3 });

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test("a pending card fee's outcome invalidates the list of cards", () => {
  const { queryClient, storeResponse } = createCacheFixture();
  queryClient.setQueryData(['cards'], []);

  storeResponse({ ...pending, type: 'card_fee', status: 'success', version: 3 });

  expect(queryClient.getQueryState(['cards']).isInvalidated).toBe(true);
});

test('a refund that arrives without balances invalidates Home', () => {
  const { queryClient } = createCacheFixture();
  const refund = { destination: 'rail', status: 'completed' };

  storeTransaction(queryClient, {
    transaction: { ...pending, status: 'reversed', refund, version: 3 },
  });

  expect(queryClient.getQueryState(HOME_QUERY_KEY).isInvalidated).toBe(true);
});
