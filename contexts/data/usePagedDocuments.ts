import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import type { PagedLoadable } from '@/components/Loadable';
import { useSession } from '@/contexts/SessionContext';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import type { Query } from '@/domain/database/query';
import { createPagedOptions, getFirstPageQuery } from '@/services/cache/queryOptions';
import { useLiveRows } from './useLiveRows';
import type { ReadOptions } from './useLiveUpdates';

/** Loads pages of query.limit rows, PAGE_SIZE by default. isLive listens to the first page. */
export function usePagedDocuments<Collection extends CollectionName>(
  query: Query<Collection>,
  { isLive, cacheKey }: ReadOptions = {},
): PagedLoadable<DocumentOf<Collection>> {
  const { reader, queryClient } = useSession().session;
  const options = createPagedOptions(reader, query, cacheKey);
  const { queryKey } = options;

  function applyFirstPage(rows: DocumentOf<Collection>[]): void {
    const pageCount = queryClient.getQueryData<InfiniteData<unknown>>(queryKey)?.pages.length ?? 0;
    if (pageCount > 1) {
      // A changed first page moves the cursors of the later ones.
      void queryClient.invalidateQueries({ queryKey });
    } else {
      queryClient.setQueryData(queryKey, { pages: [rows], pageParams: [null] });
    }
  }

  useLiveRows(
    isLive ? { queryKey, query: getFirstPageQuery(query), applyRows: applyFirstPage } : null,
  );
  const { data, error, dataUpdatedAt, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery(options);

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
