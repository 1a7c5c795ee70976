import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

const MAX_PERSISTED_PAGE_COUNT = 2;
const MAX_QUERY_COUNT_PER_ROOT = 50;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

function selectNewestQueries(queries: PersistedQuery[]): PersistedQuery[] {
  const countByRoot = new Map<unknown, number>();
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(({ queryKey: [root] }) => {
      const queryCount = (countByRoot.get(root) ?? 0) + 1;
      countByRoot.set(root, queryCount);
      return queryCount <= MAX_QUERY_COUNT_PER_ROOT;
    });
}

/**
 * Serializes a bounded part of the cache. Each query keeps its data and loses the error of a failed
 * refresh, and is marked invalid so that the next start refreshes it.
 */
export function serializeCache(client: PersistedClient): string {
  const queries = selectNewestQueries(client.clientState.queries).map((query): PersistedQuery => ({
    ...query,
    state: {
      ...query.state,
      data: limitPages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
