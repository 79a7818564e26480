import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, type Bar } from '@/components/BarChart';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { MINIMUM_ATTENDANCE_PERCENT } from '@/domain/attendance/calculateAttendance';
import type { WeeklyAttendance } from '@/domain/insight/weeklyAttendance';

const CHART_HEIGHT = 96;

export function WeeklyAttendanceCard({ weeks }: { weeks: WeeklyAttendance[] }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent, formatShortDate } = useFormatters();

  function createBar({ weekStartDate, percent, isAtRisk }: WeeklyAttendance): Bar {
    const date = formatShortDate(weekStartDate);
    return {
      label: date,
      value: percent ?? 0,
      // Rounded down, so that a week under the minimum never reads as the minimum.
      valueText: formatPercent(percent === null ? null : Math.floor(percent)),
      color: isAtRisk ? 'error' : 'figure',
      accessibilityLabel:
        percent === null
          ? t('insight.chart.emptyBar', { date })
          : t('insight.chart.bar', { date, percent: formatPercent(percent, 1) }),
    };
  }

  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('insight.chart.title')}
      </Text>
      {weeks.some(({ percent }) => percent !== null) ? (
        <>
          <BarChart bars={weeks.map(createBar)} maxValue={100} height={CHART_HEIGHT} />
          <Text variant="caption">
            {t('insight.chart.legend', { minimum: MINIMUM_ATTENDANCE_PERCENT })}
          </Text>
        </>
      ) : (
        <Text variant="secondary">{t('insight.chart.empty', { weekCount: weeks.length })}</Text>
      )}
    </Card>
  );
}
