import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import type { PagedLoadable } from '@/components/Loadable';
import { useSession } from '@/contexts/SessionContext';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import { getNextCursor, PAGE_SIZE, type Cursor, type Query } from '@/domain/database/query';
import { PERSISTED_QUERY_META } from '@/services/cache/queryOptions';
import { useLiveRows } from './useLiveRows';
import type { ReadOptions } from './useLiveUpdates';

/** Loads pages of query.limit rows, PAGE_SIZE by default. isLive listens to the first page. */
export function usePagedDocuments<Collection extends CollectionName>(
  query: Query<Collection>,
  { isLive, cacheKey }: ReadOptions = {},
): PagedLoadable<DocumentOf<Collection>> {
  const { reader, queryClient } = useSession().session;
  const pageQuery: Query<Collection> = { limit: PAGE_SIZE, ...query };
  const queryKey = [query.collection, 'pages', cacheKey ?? query];

  function applyFirstPage(rows: DocumentOf<Collection>[]): void {
    const pageCount = queryClient.getQueryData<InfiniteData<unknown>>(queryKey)?.pages.length ?? 0;
    if (pageCount > 1) {
      // A changed first page moves the cursors of the later ones.
      void queryClient.invalidateQueries({ queryKey });
    } else {
      queryClient.setQueryData(queryKey, { pages: [rows], pageParams: [null] });
    }
  }

  useLiveRows(isLive ? { queryKey, query: pageQuery, applyRows: applyFirstPage } : null);
  const { data, error, dataUpdatedAt, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) =>
        reader.listDocuments({ ...pageQuery, startAfter: pageParam ?? undefined }),
      initialPageParam: null as Cursor | null,
      getNextPageParam: (rows) => getNextCursor(pageQuery, rows),
      meta: PERSISTED_QUERY_META,
    });

  return {
    data: data?.pages.flatMap((rows) => rows),
    error,
    updatedAt: dataUpdatedAt,
    refetch: () => refetch(),
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage: () => void fetchNextPage(),
  };
}
