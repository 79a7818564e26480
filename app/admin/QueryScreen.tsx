import type { ReactElement } from 'react';
import type { Loadable } from '@/components/Loadable';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';

interface QueryScreenProps<Data> {
  title: string;
  query: Loadable<Data>;
  errorTitle: string;
  children: (data: Data) => ReactElement;
}

/** Shows the loading and error states of a screen that needs its data to render its own frame. */
export function QueryScreen<Data>({
  title,
  query,
  errorTitle,
  children,
}: QueryScreenProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryFallback query={query} errorTitle={errorTitle} />
    </Screen>
  );
}
