import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useSession } from '@/contexts/SessionContext';
import { buildAttendanceHistoryQuery } from '@/domain/attendance/queries';
import type { AttendanceRecord } from '@/domain/attendance/types';
import { getCalendarDate } from '@/domain/common/time';
import { AttendanceStats } from './AttendanceStats';
import { AttendanceSummaryCard } from './AttendanceSummaryCard';
import { LearnerCard } from './LearnerCard';
import { STATUS_STYLES } from './statusStyles';

function RecordRow({ record }: { record: AttendanceRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay } = useFormatters();
  const isStaff = useSession().user.role !== 'learner';
  const { sessionId, sessionTitle, status, editReason } = record;
  const subtitle = `${formatDay(getCalendarDate(record.sessionStart))} · ${t(`schedule.types.${record.sessionType}`)}`;
  const statusLabel = t(`attendance.statuses.${status}`);
  const editText = editReason && t('attendance.editReason', { reason: editReason });
  return (
    <ListRow
      title={sessionTitle}
      subtitle={subtitle}
      trailing={<StatusChip {...STATUS_STYLES[status]} label={statusLabel} />}
      accessibilityLabel={[sessionTitle, subtitle, statusLabel, editText]
        .filter(Boolean)
        .join(', ')}
      onPress={isStaff ? () => navigation.navigate('Register', { sessionId }) : undefined}
    >
      {!!editText && <Text variant="caption">{editText}</Text>}
    </ListRow>
  );
}

export function AttendanceScreen({ route }: RouteProps<'Attendance'>): ReactElement {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatters();
  const { user } = useSession();
  const { enrolmentId } = route.params;
  const summaryQuery = useRequiredDocument('progressSummaries', enrolmentId, { isLive: true });
  const recordsQuery = usePagedDocuments(buildAttendanceHistoryQuery(enrolmentId, user), {
    isLive: true,
  });
  const attendanceQuery = combineLoadables({ summary: summaryQuery, records: recordsQuery });
  const summary = summaryQuery.data;
  return (
    <ListScreen
      title={t('attendance.title')}
      header={
        summary && (
          <>
            {user.role !== 'learner' && <LearnerCard summary={summary} />}
            <AttendanceSummaryCard counts={summary.attendance} />
            <AttendanceStats counts={summary.attendance} />
            {user.role === 'facilitator' && (
              <Text variant="secondary">{t('attendance.ownSessionsOnly')}</Text>
            )}
          </>
        )
      }
      query={{ ...recordsQuery, ...mapLoadable(attendanceQuery, ({ records }) => records) }}
      errorTitle={t('attendance.loadError')}
      empty={{
        icon: 'calendar-check-outline',
        title: t('attendance.emptyTitle'),
        message: t('attendance.emptyMessage'),
      }}
      getKey={(record) => record.id}
      getSectionTitle={(record) => formatMonthYear(getCalendarDate(record.sessionStart))}
      renderRow={(record) => <RecordRow record={record} />}
    />
  );
}
