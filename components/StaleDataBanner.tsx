import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCalendarDate, getClockTime } from '@/domain/common/time';

import { Banner } from './Banner';
import type { Loadable } from './Loadable';
import { isConnectionError } from './useErrorMessage';
import { useFormatters } from './useFormatters';

/** Renders only while query has cached data that could not be refreshed. */
export function StaleDataBanner({ query }: { query: Loadable<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  if (query.data === undefined || !query.error) return null;
  const updatedAt = new Date(query.updatedAt);
  const isOffline = isConnectionError(query.error);
  return (
    <Banner
      tone={isOffline ? 'offline' : 'warning'}
      message={t(isOffline ? 'common.states.offline' : 'common.states.stale', {
        updatedAt: `${formatShortDate(getCalendarDate(updatedAt))}, ${getClockTime(updatedAt)}`,
      })}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
