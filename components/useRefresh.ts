import { useState } from 'react';

interface Refresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Tracks a reload that the user started, as opposed to a background one. */
export function useRefresh(reload: () => Promise<unknown>): Refresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void reload().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, refresh };
}
