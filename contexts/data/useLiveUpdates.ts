import { hashKey, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { watchWithRestart, type Watch } from '@/services/database/listeners';

export interface ReadOptions {
  /** Keeps the result current with a snapshot listener. */
  isLive?: boolean;
  /**
   * Names the cached result in place of the query. A query whose filters hold today's date needs
   * it, or the phone would find nothing in its cache when it is offline tomorrow.
   */
  cacheKey?: string;
}

export interface LiveUpdates<Data> {
  queryKey: QueryKey;
  /** What watch listens to. The listener restarts when it changes by value. */
  target: unknown;
  watch: Watch<Data>;
  applyData(data: Data): void;
}

/** Does nothing while updates is null. */
export function useLiveUpdates<Data>(updates: LiveUpdates<Data> | null): void {
  const queryClient = useQueryClient();
  const listenerKey = updates && hashKey([updates.queryKey, updates.target]);
  const startListener = useEffectEvent(() => {
    if (!updates) {
      return undefined;
    }
    return watchWithRestart(updates.watch, {
      onData: updates.applyData,
      // The reload fails for the same reason, which puts the error on the screen.
      onError: () => void queryClient.invalidateQueries({ queryKey: updates.queryKey }),
    });
  });
  useEffect(() => startListener(), [listenerKey]);
}
