import {
  notifyManager,
  useQueryClient,
  type InfiniteData,
  type QueryCache,
  type QueryState,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Loadable } from '@/components/Loadable';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import type { Session } from '@/domain/schedule/types';

type SessionListData = Session[] | InfiniteData<Session[]> | undefined;

function findSession(listState: QueryState, sessionId: string): Session | undefined {
  const data = listState.data as SessionListData;
  const sessions = Array.isArray(data) ? data : data?.pages.flat();
  return sessions?.find(({ id }) => id === sessionId);
}

function findNewestListState(queryCache: QueryCache, sessionId: string): QueryState | undefined {
  return ['list', 'pages']
    .flatMap((queryKind) => queryCache.findAll({ queryKey: ['sessions', queryKind] }))
    .map((query) => query.state)
    .filter((listState) => findSession(listState, sessionId))
    .sort((left, right) => right.dataUpdatedAt - left.dataUpdatedAt)[0];
}

/** Uses the row of a cached list when it is newer, so that any listed session opens offline. */
export function useSessionDocument(sessionId: string): Loadable<Session> {
  const queryCache = useQueryClient().getQueryCache();
  const documentQuery = useRequiredDocument('sessions', sessionId, { isLive: true });
  const listState = useSyncExternalStore(
    (onChange) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    () => findNewestListState(queryCache, sessionId),
  );
  if (listState && listState.dataUpdatedAt > documentQuery.updatedAt) {
    return {
      ...documentQuery,
      data: findSession(listState, sessionId),
      updatedAt: listState.dataUpdatedAt,
    };
  }
  return documentQuery;
}
