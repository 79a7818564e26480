import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatRow } from '@/components/StatRow';
import type { AttendanceCounts, AttendanceStatus } from '@/domain/attendance/types';

const STATUS_ORDER: AttendanceStatus[] = ['present', 'late', 'absent', 'excused'];

export function AttendanceStats({ counts }: { counts: AttendanceCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatRow
      stats={STATUS_ORDER.map((status) => ({
        label: t(`attendance.statuses.${status}`),
        value: counts[`${status}Count`],
      }))}
    />
  );
}
