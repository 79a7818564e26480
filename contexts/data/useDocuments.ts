import type { Loadable } from '@/components/Loadable';
import { useSession } from '@/contexts/SessionContext';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import type { Query } from '@/domain/database/query';
import { createCountOptions, createListOptions } from '@/services/cache/queryOptions';
import { useLiveRows } from './useLiveRows';
import type { ReadOptions } from './useLiveUpdates';
import { useLoadable } from './useLoadable';

/** For a bounded list; one that grows takes usePagedDocuments. Stays loading while query is null. */
export function useDocuments<Collection extends CollectionName>(
  query: Query<Collection> | null,
  { isLive, cacheKey }: ReadOptions = {},
): Loadable<DocumentOf<Collection>[]> {
  const { reader, queryClient } = useSession().session;
  const options = query && createListOptions(reader, query, cacheKey);
  useLiveRows(
    isLive && query && options
      ? {
          queryKey: options.queryKey,
          query,
          applyRows: (rows) => queryClient.setQueryData(options.queryKey, rows),
        }
      : null,
  );
  return useLoadable(options);
}

export function useDocumentCount<Collection extends CollectionName>(
  query: Query<Collection> | null,
  { cacheKey }: Pick<ReadOptions, 'cacheKey'> = {},
): Loadable<number> {
  const { reader } = useSession().session;
  return useLoadable(query && createCountOptions(reader, query, cacheKey));
}
