import { useEffect, useEffectEvent } from 'react';
import type { Loadable } from '@/components/Loadable';

/** Reloads query each time that isOutdated becomes true, which saves a listener on all of its rows. */
export function useReloadWhenOutdated(query: Loadable<unknown>, isOutdated: boolean): void {
  const reloadQuery = useEffectEvent(query.refetch);
  useEffect(() => {
    if (isOutdated) {
      void reloadQuery();
    }
  }, [isOutdated]);
}
