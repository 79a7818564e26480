import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** A South African calendar date, as `YYYY-MM-DD`. */
export type CalendarDate = string;
/** A South African clock time, as `HH:mm`. */
export type ClockTime = string;
/** An instant, as an ISO 8601 UTC string with milliseconds. Sorts chronologically. */
export type Timestamp = string;

export const MINUTES_PER_HOUR = 60;
export const DAYS_PER_WEEK = 7;

// South Africa has no daylight saving, and Hermes formats time zones unreliably.
const UTC_OFFSET = '+02:00';
const UTC_OFFSET_MS = 2 * 60 * 60 * 1000;

function formatSouthAfricanTime(instant: Date | Timestamp): string {
  return new Date(new Date(instant).getTime() + UTC_OFFSET_MS).toISOString();
}

function formatCalendarDate(localMidnight: Date): CalendarDate {
  return formatISO(localMidnight, { representation: 'date' });
}

export function getCalendarDate(instant: Date | Timestamp): CalendarDate {
  return formatSouthAfricanTime(instant).slice(0, 10);
}

export function getClockTime(instant: Date | Timestamp): ClockTime {
  return formatSouthAfricanTime(instant).slice(11, 16);
}

export function createTimestamp(date: CalendarDate, time: ClockTime = '00:00'): Timestamp {
  return new Date(`${date}T${time}:00${UTC_OFFSET}`).toISOString();
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatCalendarDate(addDays(parseISO(date), dayCount));
}

/** Clamps to the last day of a shorter month: 31 August + 6 months is the end of February. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return formatCalendarDate(addMonths(parseISO(date), monthCount));
}

/** Returns a negative count when toDate precedes fromDate. */
export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return getISODay(parseISO(date)) - 1;
}

/** Returns the Monday of the week that contains date. */
export function getWeekStartDate(date: CalendarDate): CalendarDate {
  return addCalendarDays(date, -getWeekdayIndex(date));
}

export function getMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}
