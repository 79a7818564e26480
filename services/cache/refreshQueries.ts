import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { groupBy } from '@/domain/common/arrays';
import { getErrorDetails } from '@/domain/common/errors';
import type { CollectionName } from '@/domain/database/collections';
import type { Query } from '@/domain/database/query';
import type { DocumentReader } from '@/domain/database/reader';
import { createListOptions, createPagedOptions } from './queryOptions';

/** The last element is a string for a document and for a query with a cacheKey. */
type CachedQueryKey = [CollectionName, kind: string, Query<CollectionName> | string];

function createFilters(collections: CollectionName[]): QueryFilters {
  return {
    predicate: ({ queryKey }) => collections.some((collection) => collection === queryKey[0]),
  };
}

/** Resolves once the visible queries on collections have reloaded or failed. */
export async function refreshVisibleQueries(
  queryClient: QueryClient,
  collections: CollectionName[],
): Promise<void> {
  const filters = createFilters(collections);
  // Invalidation would reuse a first load in progress, which may have read before the write.
  const firstLoads = queryClient
    .getQueryCache()
    .findAll(filters)
    .filter(({ state }) => state.data === undefined)
    .map((query) => query.promise);
  await Promise.allSettled(firstLoads);
  await queryClient.invalidateQueries(filters);
}

/**
 * Reloads each collection's most recently used list and paged list, even if no screen shows them.
 * queryHashes holds the persisted queries, most recently used first.
 */
export async function refreshRecentLists(
  { queryClient, reader }: { queryClient: QueryClient; reader: DocumentReader },
  queryHashes: string[],
  collections: CollectionName[],
): Promise<void> {
  const lists = queryHashes.flatMap((queryHash) => {
    const [collection, kind, query]: CachedQueryKey = JSON.parse(queryHash);
    return collections.includes(collection) && typeof query === 'object' ? [{ kind, query }] : [];
  });
  const groups = groupBy(lists, ({ kind, query }) => `${query.collection}/${kind}`);
  await Promise.all(
    [...groups.values()].map(async ([{ kind, query }]) => {
      if (kind === 'list') {
        await queryClient.prefetchQuery(createListOptions(reader, query));
      } else if (kind === 'pages') {
        await queryClient.prefetchInfiniteQuery(createPagedOptions(reader, query));
      }
    }),
  );
}

/** Throws the error of a query on collections that has lost its connection since startedAt. */
export function assertQueriesReachedServer(
  queryClient: QueryClient,
  collections: CollectionName[],
  startedAt: number,
): void {
  for (const { state } of queryClient.getQueryCache().findAll(createFilters(collections))) {
    const { code } = getErrorDetails(state.error);
    const isUnreachable = code === 'common.network' || code === 'common.timeout';
    if (isUnreachable && state.errorUpdatedAt >= startedAt) {
      throw state.error;
    }
  }
}
