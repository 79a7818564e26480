import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const IDLE_DURATION_MS = 2000;

/** Becomes true, and stays true, once no query has been loading for IDLE_DURATION_MS. */
export function useHasStartupFinished(): boolean {
  const isFetching = useIsFetching() > 0;
  const [hasFinished, setHasFinished] = useState(false);
  useEffect(() => {
    if (isFetching || hasFinished) return;
    const timer = setTimeout(() => setHasFinished(true), IDLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasFinished, isFetching]);
  return hasFinished;
}
