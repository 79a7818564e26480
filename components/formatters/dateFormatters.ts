import type { TFunction } from 'i18next';

import {
  countDaysBetween,
  getCalendarDate,
  getClockTime,
  getWeekdayIndex,
} from '@/domain/common/time';

/** A date is 'YYYY-MM-DD', a time is 'HH:mm', and a timestamp is ISO 8601, displayed in UTC+2. */
export interface DateFormatters {
  /** 8 Jan 2027 */
  formatDate: (date: string) => string;
  /** 8 Jan */
  formatShortDate: (date: string) => string;
  /** Fri 8 Jan */
  formatDay: (date: string) => string;
  /** 8 */
  formatDayOfMonth: (date: string) => string;
  /** F, Fri (the default) or Friday */
  formatWeekday: (date: string, width?: 'narrow' | 'short' | 'long') => string;
  /** Jan or January (the default) */
  formatMonth: (date: string, width?: 'short' | 'long') => string;
  /** January 2027 */
  formatMonthYear: (date: string) => string;
  /** Today, Yesterday, Tomorrow or Fri 8 Jan, with the year when it is not the year of now */
  formatRelativeDay: (date: string, now: Date) => string;
  /** 4 – 10 Jan, 25 Jan – 7 Feb or 28 Dec 2026 – 3 Jan 2027 */
  formatDateRange: (startDate: string, endDate: string) => string;
  /** 07:30 – 16:30 */
  formatTimeRange: (startTime: string, endTime: string) => string;
  /** 8 Jan 2027, 10:30 */
  formatTimestamp: (timestamp: string) => string;
  /** 8 Jan 2027 */
  formatTimestampDate: (timestamp: string) => string;
  /** just now, 5 min ago, 2 hours ago, 2 days ago, and the date after 30 days */
  formatTimeAgo: (timestamp: string, now: Date) => string;
}

const MAX_DAYS_AGO = 30;
const WEEKDAY_KEYS = {
  narrow: 'narrowWeekdays',
  short: 'shortWeekdays',
  long: 'weekdays',
} as const;
const MONTH_KEYS = { short: 'shortMonths', long: 'months' } as const;

function getYear(date: string): string {
  return date.slice(0, 4);
}

function getMonthIndex(date: string): number {
  return Number(date.slice(5, 7)) - 1;
}

function formatDayOfMonth(date: string): string {
  return String(Number(date.slice(8, 10)));
}

export function createDateFormatters(t: TFunction): DateFormatters {
  function formatWeekday(date: string, width: keyof typeof WEEKDAY_KEYS = 'short'): string {
    const names = t(`common.calendar.${WEEKDAY_KEYS[width]}`, { returnObjects: true });
    return names[getWeekdayIndex(date)] ?? '';
  }

  function formatMonth(date: string, width: keyof typeof MONTH_KEYS = 'long'): string {
    const names = t(`common.calendar.${MONTH_KEYS[width]}`, { returnObjects: true });
    return names[getMonthIndex(date)] ?? '';
  }

  function formatShortDate(date: string): string {
    return `${formatDayOfMonth(date)} ${formatMonth(date, 'short')}`;
  }

  function formatDate(date: string): string {
    return `${formatShortDate(date)} ${getYear(date)}`;
  }

  function formatDay(date: string): string {
    return `${formatWeekday(date)} ${formatShortDate(date)}`;
  }

  function formatRelativeDay(date: string, now: Date): string {
    const today = getCalendarDate(now);
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === -1) return t('common.yesterday');
    if (dayOffset === 1) return t('common.tomorrow');
    return getYear(date) === getYear(today)
      ? formatDay(date)
      : `${formatDay(date)} ${getYear(date)}`;
  }

  function formatDateRange(startDate: string, endDate: string): string {
    if (startDate === endDate) return formatShortDate(startDate);
    if (getYear(startDate) !== getYear(endDate))
      return `${formatDate(startDate)} – ${formatDate(endDate)}`;
    const isSameMonth = getMonthIndex(startDate) === getMonthIndex(endDate);
    const start = isSameMonth ? formatDayOfMonth(startDate) : formatShortDate(startDate);
    return `${start} – ${formatShortDate(endDate)}`;
  }

  function formatTimestampDate(timestamp: string): string {
    return formatDate(getCalendarDate(timestamp));
  }

  function formatTimeAgo(timestamp: string, now: Date): string {
    const minuteCount = Math.floor((now.getTime() - Date.parse(timestamp)) / 60_000);
    const hourCount = Math.floor(minuteCount / 60);
    if (minuteCount < 1) return t('common.timeAgo.now');
    if (hourCount < 1) return t('common.timeAgo.minutes', { count: minuteCount });
    if (hourCount < 24) return t('common.timeAgo.hours', { count: hourCount });
    const dayCount = countDaysBetween(getCalendarDate(timestamp), getCalendarDate(now));
    return dayCount <= MAX_DAYS_AGO
      ? t('common.timeAgo.days', { count: dayCount })
      : formatTimestampDate(timestamp);
  }

  return {
    formatDate,
    formatShortDate,
    formatDay,
    formatDayOfMonth,
    formatWeekday,
    formatMonth,
    formatMonthYear: (date) => `${formatMonth(date)} ${getYear(date)}`,
    formatRelativeDay,
    formatDateRange,
    formatTimeRange: (startTime, endTime) => `${startTime} – ${endTime}`,
    formatTimestamp: (timestamp) => `${formatTimestampDate(timestamp)}, ${getClockTime(timestamp)}`,
    formatTimestampDate,
    formatTimeAgo,
  };
}
