import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { StatusChip } from '@/components/StatusChip';
import { useFormatters } from '@/components/useFormatters';
import { calculateAttendance } from '@/domain/attendance/calculateAttendance';
import type { ProgressSummary } from '@/domain/progress/types';

interface LearnerAttendanceRowProps {
  summary: ProgressSummary;
  hasCohortName?: boolean;
}

export function LearnerAttendanceRow({
  summary,
  hasCohortName,
}: LearnerAttendanceRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPercent } = useFormatters();
  const { percent, isAtRisk } = calculateAttendance(summary.attendance);
  const { absentCount } = summary.attendance;
  const absenceText =
    absentCount > 0
      ? t('attendance.learners.absenceCount', { count: absentCount })
      : t('attendance.learners.noAbsences');
  return (
    <ListRow
      leading={<Avatar name={summary.learnerName} />}
      title={summary.learnerName}
      subtitle={hasCohortName ? `${summary.cohortName}\n${absenceText}` : absenceText}
      trailing={
        <StatusChip
          label={formatPercent(percent, 1)}
          tone={isAtRisk ? 'error' : 'figure'}
          icon={isAtRisk ? 'alert' : undefined}
        />
      }
      onPress={() => navigation.navigate('Attendance', { enrolmentId: summary.id })}
    />
  );
}
