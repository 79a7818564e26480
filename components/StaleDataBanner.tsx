import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import type { Loadable } from './Loadable';
import { isConnectionError } from './useErrorMessage';
import { useFormatters } from './useFormatters';

/** Renders only while query has cached data that could not be refreshed. */
export function StaleDataBanner({ query }: { query: Loadable<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  if (query.data === undefined || !query.error) return null;
  const isOffline = isConnectionError(query.error);
  return (
    <Banner
      tone={isOffline ? 'offline' : 'warning'}
      message={t(isOffline ? 'common.states.offline' : 'common.states.stale', {
        updatedAt: formatTimestamp(new Date(query.updatedAt).toISOString()),
      })}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
