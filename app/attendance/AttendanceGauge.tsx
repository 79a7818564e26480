import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gauge } from '@/components/Gauge';
import { useFormatters } from '@/components/useFormatters';
import {
  calculateAttendance,
  MINIMUM_ATTENDANCE_PERCENT,
} from '@/domain/attendance/calculateAttendance';
import type { AttendanceCounts } from '@/domain/attendance/types';

export function AttendanceGauge({ counts }: { counts: AttendanceCounts }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { percent, isAtRisk } = calculateAttendance(counts);
  return (
    <Gauge
      label={t('attendance.title')}
      percent={percent}
      valueText={formatPercent(percent, 1)}
      thresholdPercent={MINIMUM_ATTENDANCE_PERCENT}
      color={isAtRisk ? 'error' : 'success'}
      valueColor={isAtRisk ? 'error' : 'figure'}
    />
  );
}
