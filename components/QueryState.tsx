import type { ReactElement, ReactNode } from 'react';

import type { Loadable } from './Loadable';
import { QueryFallback } from './QueryFallback';
import { StaleDataBanner } from './StaleDataBanner';

interface QueryStateProps<Data> {
  query: Loadable<Data>;
  /** Names the load that failed, such as "We couldn’t load your modules". */
  errorTitle: string;
  skeletonRowCount?: number;
  /** False for a secondary query on a screen that already shows the banner. */
  hasStaleBanner?: boolean;
  children: (data: Data) => ReactNode;
}

export function QueryState<Data>({
  query,
  errorTitle,
  skeletonRowCount,
  hasStaleBanner = true,
  children,
}: QueryStateProps<Data>): ReactElement {
  if (query.data === undefined) {
    return (
      <QueryFallback query={query} errorTitle={errorTitle} skeletonRowCount={skeletonRowCount} />
    );
  }
  return (
    <>
      {hasStaleBanner && <StaleDataBanner query={query} />}
      {children(query.data)}
    </>
  );
}
