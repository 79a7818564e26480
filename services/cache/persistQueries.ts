import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import type { Unsubscribe } from '@/domain/common/types';
import { logFailure } from '@/services/common/logFailure';
import type { BoundedCache } from './BoundedCache';

export interface CachedQuery {
  data: unknown;
  dataUpdatedAt: number;
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

async function restoreQuery(query: Query, cache: BoundedCache<CachedQuery>): Promise<void> {
  const cachedQuery = await cache.readValue(query.queryHash);
  if (cachedQuery && query.state.data === undefined) {
    // The fetch may have failed already. Its error stays, so that the screen says the data is old.
    query.setState({ ...cachedQuery, status: query.state.error ? 'error' : 'success' });
  }
}

async function saveQuery(query: Query, cache: BoundedCache<CachedQuery>): Promise<void> {
  const { data, dataUpdatedAt } = query.state;
  // A restored list fetches all of its pages again, so only the first is kept.
  const cachedData = isPagedData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  await cache.writeValue(query.queryHash, { data: cachedData, dataUpdatedAt });
}

/** Restores each query with `meta.isPersisted` when it is first used, and saves each of its results. */
export function persistQueries(
  queryClient: QueryClient,
  cache: BoundedCache<CachedQuery>,
): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    if (!event.query.meta?.isPersisted) {
      return;
    }
    if (event.type === 'added') {
      void restoreQuery(event.query, cache);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      void logFailure('Caching a query', saveQuery(event.query, cache));
    }
  });
}
