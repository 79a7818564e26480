import { useTranslation } from 'react-i18next';
import type { ListGrouping } from '@/components/listItems';
import { useFormatters } from '@/components/useFormatters';
import { useToday } from '@/contexts/useNow';
import {
  addCalendarDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStartDate,
} from '@/domain/common/time';
import type { Enrolment } from '@/domain/enrolments/types';
import { isRowCounted, type LogbookRow } from '@/domain/logbook/logbookRows';
import { sumMinutes } from '@/domain/logbook/minutes';
import { useStoredLogEntries } from './useLogbookRows';

// Beyond half a year, a week's dates are ambiguous without their year.
const MAX_WEEKS_WITHOUT_YEAR = 26;

export function useWeekSections(enrolment: Enrolment): ListGrouping<LogbookRow> {
  const { t } = useTranslation();
  const { formatDate, formatDateRange, formatDuration } = useFormatters();
  const currentWeekStartDate = getWeekStartDate(useToday());
  const { data: storedEntries, hasNextPage } = useStoredLogEntries(enrolment);
  const oldestLoadedDate = storedEntries?.at(-1)?.date ?? '';

  return {
    getKey: (row) => row.id,

    getSectionTitle({ date }) {
      const startDate = getWeekStartDate(date);
      const weeksAgo = countDaysBetween(startDate, currentWeekStartDate) / DAYS_PER_WEEK;
      if (weeksAgo === 0 || weeksAgo === 1) {
        return t(weeksAgo === 0 ? 'logbook.thisWeek' : 'logbook.lastWeek');
      }
      return weeksAgo > MAX_WEEKS_WITHOUT_YEAR
        ? t('logbook.weekOf', { date: formatDate(startDate) })
        : formatDateRange(startDate, addCalendarDays(startDate, DAYS_PER_WEEK - 1));
    },

    getSectionDetail(rows) {
      const isWeekLoaded =
        storedEntries && (!hasNextPage || oldestLoadedDate < getWeekStartDate(rows[0].date));
      return isWeekLoaded ? formatDuration(sumMinutes(rows.filter(isRowCounted))) : undefined;
    },
  };
}
