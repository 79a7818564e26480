import { useTranslation } from 'react-i18next';
import { useDialog } from '@/contexts/DialogContext';
import { SERIES_SCOPES, type SeriesScope } from '@/domain/schedule/series';
import type { Session } from '@/domain/schedule/types';

/** Returns a function that asks which sessions of a series to change; null means dismissed. */
export function useSeriesScopeChoice(): (session: Session) => Promise<SeriesScope | null> {
  const { t } = useTranslation();
  const { choose } = useDialog();
  const options = SERIES_SCOPES.map((value) => ({ value, label: t(`schedule.scope.${value}`) }));
  return async (session) =>
    session.seriesId ? choose({ title: t('schedule.scope.title'), options }) : 'single';
}
