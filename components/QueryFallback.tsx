import type { ReactElement } from 'react';

import { ErrorState } from './ErrorState';
import type { Loadable } from './Loadable';
import { Skeleton } from './Skeleton';
import { useRefresh } from './useRefresh';

interface QueryFallbackProps {
  query: Loadable<unknown>;
  errorTitle: string;
  skeletonRowCount?: number;
}

/** Stands in for data that has not loaded: a skeleton, or the error with Retry. */
export function QueryFallback({
  query,
  errorTitle,
  skeletonRowCount,
}: QueryFallbackProps): ReactElement {
  const { isRefreshing, refresh } = useRefresh(query.refetch);
  return query.error && !isRefreshing ? (
    <ErrorState title={errorTitle} error={query.error} onRetry={refresh} />
  ) : (
    <Skeleton rowCount={skeletonRowCount} />
  );
}
