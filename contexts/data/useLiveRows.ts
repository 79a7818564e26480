import type { QueryKey } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { CollectionName, DocumentOf } from '@/domain/database/collections';
import { restrictQueryToProvider, type Query } from '@/domain/database/query';
import { useLiveUpdates } from './useLiveUpdates';

interface LiveRows<Collection extends CollectionName> {
  queryKey: QueryKey;
  query: Query<Collection>;
  applyRows(rows: DocumentOf<Collection>[]): void;
}

export function useLiveRows<Collection extends CollectionName>(
  liveRows: LiveRows<Collection> | null,
): void {
  const { database } = useServices();
  const { providerId } = useSession().user;
  useLiveUpdates<DocumentOf<Collection>[]>(
    liveRows && {
      queryKey: liveRows.queryKey,
      target: liveRows.query,
      watch: (listener) =>
        database.watchDocuments(restrictQueryToProvider(liveRows.query, providerId), listener),
      applyData: liveRows.applyRows,
    },
  );
}
