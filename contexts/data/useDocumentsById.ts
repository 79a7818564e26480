import { useQueries } from '@tanstack/react-query';
import type { Loadable } from '@/components/Loadable';
import { useSession } from '@/contexts/SessionContext';
import { removeDuplicates } from '@/domain/common/arrays';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import { createDocumentOptions } from '@/services/cache/queryOptions';

/** Returns the documents that exist, once each and in the order of ids. */
export function useDocumentsById<Collection extends CollectionName>(
  collection: Collection,
  ids: string[],
): Loadable<DocumentOf<Collection>[]> {
  const { reader } = useSession().session;
  const results = useQueries({
    queries: removeDuplicates(ids).map((id) => createDocumentOptions(reader, collection, id)),
  });
  const isLoaded = results.every(({ data }) => data !== undefined);
  return {
    data: isLoaded ? results.flatMap(({ data }) => (data ? [data] : [])) : undefined,
    error: results.find(({ error }) => error)?.error ?? null,
    updatedAt: Math.min(...results.map(({ dataUpdatedAt }) => dataUpdatedAt)),
    refetch: () => Promise.all(results.map(({ refetch }) => refetch())),
  };
}
