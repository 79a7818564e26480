import type { Loadable } from '@/components/Loadable';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import { createDocumentOptions } from '@/services/cache/queryOptions';
import { useLiveUpdates, type ReadOptions } from './useLiveUpdates';
import { useLoadable } from './useLoadable';

/** The data is null for a missing document. Stays in its loading state while id is undefined. */
export function useDocument<Collection extends CollectionName>(
  collection: Collection,
  id: string | undefined,
  { isLive }: Pick<ReadOptions, 'isLive'> = {},
): Loadable<DocumentOf<Collection> | null> {
  const { database } = useServices();
  const { reader, queryClient } = useSession().session;
  const options = id ? createDocumentOptions(reader, collection, id) : null;
  useLiveUpdates<DocumentOf<Collection> | null>(
    isLive && id && options
      ? {
          queryKey: options.queryKey,
          target: id,
          watch: (listener) => database.watchDocument(collection, id, listener),
          applyData: (document) => queryClient.setQueryData(options.queryKey, document),
        }
      : null,
  );
  return useLoadable(options);
}
