import { addCalendarDays, countDaysBetween, type CalendarDate } from '@/domain/common/time';
import { PAGE_SIZE } from '@/domain/database/query';
import { sumMinutes } from './minutes';
import type { LogEntry } from './types';

const PACE_WINDOW_DAYS = 28;
const MIN_PACE_WINDOW_DAYS = 7;
const MAX_FORECAST_DAYS = 10 * 365;

interface ForecastInput {
  /** Newest first. Only the first page is used, so that scrolling does not change the forecast. */
  entries: Pick<LogEntry, 'date' | 'minutes' | 'status'>[];
  remainingMinutes: number;
  enrolmentStartDate: CalendarDate;
  today: CalendarDate;
}

/**
 * Extrapolates the last four weeks' pace. Returns null when no hours remain, or when there is too
 * little recent work for a meaningful date.
 */
export function forecastCompletionDate(input: ForecastInput): CalendarDate | null {
  const { entries, remainingMinutes, enrolmentStartDate, today } = input;
  // The oldest day of a full page may have more entries on the next page, so the window excludes it.
  const oldestEntry = entries[PAGE_SIZE - 1];
  const windowDayCount = Math.min(
    PACE_WINDOW_DAYS,
    countDaysBetween(enrolmentStartDate, today) + 1,
    oldestEntry ? countDaysBetween(oldestEntry.date, today) : Infinity,
  );
  const recentMinutes = sumMinutes(
    entries.filter(
      ({ date, status }) => status !== 'rejected' && countDaysBetween(date, today) < windowDayCount,
    ),
  );
  if (remainingMinutes <= 0 || recentMinutes === 0 || windowDayCount < MIN_PACE_WINDOW_DAYS) {
    return null;
  }
  const remainingDayCount = Math.ceil((remainingMinutes * windowDayCount) / recentMinutes);
  return remainingDayCount > MAX_FORECAST_DAYS ? null : addCalendarDays(today, remainingDayCount);
}
