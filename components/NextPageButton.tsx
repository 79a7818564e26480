import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import type { Paging } from './Loadable';

/** For a paged list that is not a screen's own list, which loads its pages on scroll. */
export function NextPageButton({ paging }: { paging: Paging }): ReactElement | null {
  const { t } = useTranslation();
  if (!paging.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={t(paging.error ? 'common.retry' : 'common.showMore')}
      isLoading={paging.isFetchingNextPage}
      onPress={paging.fetchNextPage}
    />
  );
}
