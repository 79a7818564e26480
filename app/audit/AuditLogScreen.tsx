import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { exportAuditLog } from '@/app/exports/csv/exportAuditLog';
import { ExportButton } from '@/app/exports/ExportButton';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import type { EmptyStateProps } from '@/components/EmptyState';
import { HeroCard } from '@/components/HeroCard';
import { ListScreen } from '@/components/ListScreen';
import { useFormatters } from '@/components/useFormatters';
import { useNow } from '@/contexts/useNow';
import type { AuditFilter } from '@/domain/audit/queries';
import { getCalendarDate } from '@/domain/common/time';
import { AuditEventRow } from './AuditEventRow';
import { AuditFilterBar } from './filters/AuditFilterBar';
import { useAuditLog } from './useAuditEvents';

const EMPTY_FILTER: AuditFilter = { person: null, entity: null, period: null };

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow();
  const { formatRelativeDay } = useFormatters();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const eventsQuery = useAuditLog(filter);

  const isFiltered = Object.values(filter).some((value) => value !== null);
  const empty: EmptyStateProps = isFiltered
    ? {
        icon: 'filter-outline',
        tone: 'neutral',
        title: t('audit.log.noMatchesTitle'),
        message: t('audit.log.noMatchesMessage'),
        action: { label: t('audit.filters.clear'), onPress: () => setFilter(EMPTY_FILTER) },
      }
    : { icon: 'history', title: t('audit.log.emptyTitle'), message: t('audit.log.emptyMessage') };

  return (
    <ListScreen
      title={t('audit.log.title')}
      actions={<ExportButton label={t('audit.log.export')} task={exportAuditLog} />}
      header={
        <>
          <HeroCard
            overline={t('audit.check.title')}
            title={t('audit.check.open')}
            subtitle={t('audit.check.summary')}
            onPress={() => navigation.navigate('AuditCheck')}
          />
          <AuditFilterBar filter={filter} onChange={setFilter} />
        </>
      }
      query={eventsQuery}
      errorTitle={t('audit.log.loadError')}
      empty={empty}
      getKey={(event) => event.id}
      getSectionTitle={(event) => formatRelativeDay(getCalendarDate(event.at), now)}
      renderRow={(event) => (
        <AuditEventRow
          event={event}
          onPress={() => navigation.navigate('AuditEvent', { eventId: event.id })}
        />
      )}
    />
  );
}
