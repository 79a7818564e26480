import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LogbookExportButton } from '@/app/exports/LogbookExportButton';
import { EnrolmentGate } from '@/app/home/EnrolmentGate';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Card } from '@/components/Card';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FilterChips } from '@/components/FilterChips';
import { FloatingButton } from '@/components/FloatingButton';
import { ListScreen } from '@/components/ListScreen';
import type { Enrolment } from '@/domain/enrolments/types';
import { HoursForecast } from './HoursForecast';
import { HoursProgress } from './HoursProgress';
import { LogbookListRow } from './LogbookListRow';
import { useEditableRows, useLogbookRows } from './useLogbookRows';
import { useWeekSections } from './useWeekSections';
import { useWorkplaceHours } from './useWorkplaceHours';
import { WeekChart } from './WeekChart';

function Logbook({ enrolment }: { enrolment: Enrolment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rowsQuery = useLogbookRows(enrolment);
  const editableRowsQuery = useEditableRows(enrolment);
  const hours = useWorkplaceHours(enrolment).data;
  const weekSections = useWeekSections(enrolment);
  const hasOnlyLocalRows = rowsQuery.data !== undefined && rowsQuery.updatedAt === 0;

  const [filter, setFilter] = useState<'all' | 'editable'>('all');
  const editableCount = editableRowsQuery.data?.length ?? 0;
  if (filter === 'editable' && editableCount === 0) {
    setFilter('all');
  }
  const editableLabel = t('logbook.toFinish', {
    total: `${editableCount}${editableRowsQuery.hasNextPage ? '+' : ''}`,
  });
  const listQuery = filter === 'all' ? rowsQuery : editableRowsQuery;

  return (
    <ListScreen
      title={t('logbook.title')}
      actions={<LogbookExportButton enrolment={enrolment} />}
      floatingButton={
        <FloatingButton
          label={t('logbook.logHours')}
          icon="plus"
          onPress={() => navigation.navigate('LogEntryForm', {})}
        />
      }
      header={
        <>
          {hasOnlyLocalRows && (
            <ErrorBanner
              title={t('logbook.sentEntriesLoadError')}
              error={rowsQuery.error}
              onRetry={rowsQuery.refetch}
            />
          )}
          {hours && (
            <Card>
              <HoursProgress hours={hours} />
              {rowsQuery.data && !hasOnlyLocalRows && <WeekChart rows={rowsQuery.data} />}
              <HoursForecast enrolment={enrolment} hours={hours} />
            </Card>
          )}
          {editableCount > 0 && (
            <FilterChips
              options={[
                { value: 'all', label: t('common.all') },
                { value: 'editable', label: editableLabel },
              ]}
              value={filter}
              onChange={setFilter}
            />
          )}
        </>
      }
      query={listQuery}
      hasStaleBanner={listQuery.updatedAt > 0}
      errorTitle={t('logbook.loadError')}
      empty={{
        icon: 'clock-outline',
        title: t('logbook.emptyTitle'),
        message: t('logbook.emptyMessage'),
      }}
      {...weekSections}
      getSectionDetail={filter === 'all' ? weekSections.getSectionDetail : undefined}
      renderRow={(row) => <LogbookListRow row={row} />}
    />
  );
}

export function LogbookScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EnrolmentGate title={t('logbook.title')} errorTitle={t('logbook.loadError')}>
      {(enrolment) => <Logbook enrolment={enrolment} />}
    </EnrolmentGate>
  );
}
