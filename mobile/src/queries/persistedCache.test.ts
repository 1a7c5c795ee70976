import { MINUTE_MS } from '@aljihu/contracts';
import { createFakePlatform } from '@aljihu/dev/fakes/createFakePlatform';
import { createQueryClient } from './createQueryClient';
import { CACHE_STORAGE_KEY, createPersistedCache } from './persistedCache';

let platform;

async function openCache(userId = 'user-1') {
  const persistedCache = createPersistedCache(platform);
  const queryClient = createQueryClient();
  await persistedCache.attachClient(queryClient, userId);
  return { persistedCache, queryClient };
}

async function reopenCache(userId) {
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  return (await openCache(userId)).queryClient;
}

beforeEach(() => {
  jest.useFakeTimers();
  platform = createFakePlatform();
});

test('an allow-listed query is restored, and is due for a refresh', async () => {
  const { queryClient } = await openCache();
  queryClient.setQueryData(['home'], 'summary');

  expect((await reopenCache()).getQueryState(['home'])).toMatchObject({
    data: 'summary',
    isInvalidated: true,
  });
});

test('any other query is not stored', async () => {
  const { queryClient } = await openCache();
  queryClient.setQueryData(['cardPin'], 'secret');

  await reopenCache();

  expect(platform.cacheStorage.items.get(CACHE_STORAGE_KEY)).not.toContain('secret');
});

test('data outlasts a failed refresh', async () => {
  const { queryClient } = await openCache();
  queryClient.setQueryData(['home'], 'summary');

  await queryClient.prefetchQuery({
    queryKey: ['home'],
    staleTime: 0,
    queryFn: () => Promise.reject(new Error('refused')),
  });

  expect((await reopenCache()).getQueryState(['home'])).toMatchObject({
    data: 'summary',
    error: null,
  });
});

test("another account's stored cache is not restored", async () => {
  const { queryClient } = await openCache('user-1');
  queryClient.setQueryData(['home'], 'summary');

  expect((await reopenCache('user-2')).getQueryData(['home'])).toBeUndefined();
});

test('a write that is due after clearCache stores nothing', async () => {
  const { persistedCache, queryClient } = await openCache();
  queryClient.setQueryData(['home'], 'summary');

  await persistedCache.clearCache();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(platform.cacheStorage.items.size).toBe(0);
});

test('a corrupt cache is deleted, and the app opens', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  platform.cacheStorage.items.set(CACHE_STORAGE_KEY, '{"clientSt');

  await openCache();

  expect(platform.cacheStorage.items.size).toBe(0);
});

test("only a list's first two pages are stored", async () => {
  const { queryClient } = await openCache();
  queryClient.setQueryData(['activity'], { pages: ['a', 'b', 'c'], pageParams: [null, 1, 2] });

  expect((await reopenCache()).getQueryData(['activity'])).toEqual({
    pages: ['a', 'b'],
    pageParams: [null, 1],
  });
});

test('only the 50 newest receipts are stored', async () => {
  const { queryClient } = await openCache();
  for (let index = 1; index <= 51; index += 1) {
    queryClient.setQueryData(['transaction', index], index, { updatedAt: index });
  }

  const restoredClient = await reopenCache();

  expect(restoredClient.getQueriesData({ queryKey: ['transaction'] })).toHaveLength(50);
  expect(restoredClient.getQueryData(['transaction', 1])).toBeUndefined();
});
