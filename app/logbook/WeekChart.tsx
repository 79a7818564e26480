import type { ReactElement } from 'react';
import { BarChart, type Bar } from '@/components/BarChart';
import { useFormatters } from '@/components/useFormatters';
import type { ColorName } from '@/config/theme';
import { useToday } from '@/contexts/useNow';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekStartDate,
  MINUTES_PER_HOUR,
} from '@/domain/common/time';
import type { LogbookRow } from '@/domain/logbook/logbookRows';
import { sumMinutes } from '@/domain/logbook/minutes';

const FULL_BAR_MINUTES = 8 * MINUTES_PER_HOUR;

/** A day takes the colour of the entry that most needs attention. */
function getBarColor(rows: LogbookRow[]): ColorName {
  if (rows.some(({ status }) => status === 'rejected' || status === 'failed')) {
    return 'errorSoft';
  }
  return rows.every(({ status }) => status === 'approved') ? 'figure' : 'accentSoft';
}

export function WeekChart({ rows }: { rows: LogbookRow[] }): ReactElement {
  const { formatDuration, formatHours, formatWeekday } = useFormatters();
  const weekStartDate = getWeekStartDate(useToday());
  const bars = Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex): Bar => {
    const date = addCalendarDays(weekStartDate, weekdayIndex);
    const dayRows = rows.filter((row) => row.date === date && row.status !== 'draft');
    const minutes = sumMinutes(dayRows);
    return {
      label: formatWeekday(date, 'narrow'),
      value: minutes,
      valueText: minutes > 0 ? formatHours(minutes) : undefined,
      color: getBarColor(dayRows),
      accessibilityLabel: `${formatWeekday(date, 'long')}: ${formatDuration(minutes)}`,
    };
  });
  return <BarChart bars={bars} maxValue={FULL_BAR_MINUTES} />;
}
