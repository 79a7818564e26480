import { AppError } from '@/domain/common/errors';
import {
  countDaysBetween,
  getCalendarDate,
  getMinuteOfDay,
  MINUTES_PER_HOUR,
  type CalendarDate,
  type ClockTime,
} from '@/domain/common/time';
import type { LogEntryStatus } from './types';

const MAX_ENTRY_HOURS = 12;
export const MAX_ENTRY_AGE_DAYS = 90;

export interface LogEntryPeriod {
  id: string;
  date: CalendarDate;
  startTime: ClockTime;
  endTime: ClockTime;
  breakMinutes?: number;
  status?: LogEntryStatus;
}

export type LogEntryViolation =
  | {
      errorCode:
        | 'end_not_after_start'
        | 'duration_exceeded'
        | 'invalid_break'
        | 'date_in_future'
        | 'date_too_old';
    }
  | { errorCode: 'overlap'; overlappingEntry: LogEntryPeriod };

type LogEntryTimes = Pick<LogEntryPeriod, 'startTime' | 'endTime' | 'breakMinutes'>;

function calculateElapsedMinutes({ startTime, endTime }: LogEntryTimes): number {
  return getMinuteOfDay(endTime) - getMinuteOfDay(startTime);
}

/** Returns the minutes worked, without the break; 0 when the times leave none. */
export function calculateWorkedMinutes(times: LogEntryTimes): number {
  return Math.max(0, calculateElapsedMinutes(times) - (times.breakMinutes ?? 0));
}

function validateTimes(times: LogEntryTimes): LogEntryViolation | null {
  const elapsedMinutes = calculateElapsedMinutes(times);
  const breakMinutes = times.breakMinutes ?? 0;
  if (elapsedMinutes <= 0) {
    return { errorCode: 'end_not_after_start' };
  }
  if (elapsedMinutes > MAX_ENTRY_HOURS * MINUTES_PER_HOUR) {
    return { errorCode: 'duration_exceeded' };
  }
  if (!Number.isInteger(breakMinutes) || breakMinutes < 0 || breakMinutes >= elapsedMinutes) {
    return { errorCode: 'invalid_break' };
  }
  return null;
}

function validateDate(
  entry: LogEntryPeriod,
  existingEntries: LogEntryPeriod[],
  now: Date,
): LogEntryViolation | null {
  const ageDays = countDaysBetween(entry.date, getCalendarDate(now));
  if (ageDays < 0) {
    return { errorCode: 'date_in_future' };
  }
  // A late rejection must not cost the learner hours that they submitted in time.
  const wasSubmittedInTime = existingEntries.some(
    ({ id, date, status }) => id === entry.id && date === entry.date && status === 'rejected',
  );
  return ageDays > MAX_ENTRY_AGE_DAYS && !wasSubmittedInTime ? { errorCode: 'date_too_old' } : null;
}

function validateOverlap(
  entry: LogEntryPeriod,
  existingEntries: LogEntryPeriod[],
): LogEntryViolation | null {
  const overlappingEntry = existingEntries.find(
    ({ id, date, startTime, endTime }) =>
      id !== entry.id &&
      date === entry.date &&
      startTime < entry.endTime &&
      entry.startTime < endTime,
  );
  return overlappingEntry ? { errorCode: 'overlap', overlappingEntry } : null;
}

/** existingEntries holds the learner's entries of any status on entry.date, and may hold entry. */
export function validateLogEntry(
  entry: LogEntryPeriod,
  existingEntries: LogEntryPeriod[],
  now: Date,
): LogEntryViolation | null {
  return (
    validateTimes(entry) ??
    validateDate(entry, existingEntries, now) ??
    validateOverlap(entry, existingEntries)
  );
}

export function createViolationError(
  entry: LogEntryPeriod,
  violation: LogEntryViolation,
): AppError {
  const { startTime, endTime } =
    violation.errorCode === 'overlap' ? violation.overlappingEntry : entry;
  return new AppError(
    `logbook.${violation.errorCode}`,
    `${violation.errorCode}: date ${entry.date}, startTime ${entry.startTime}, endTime ${entry.endTime}`,
    { startTime, endTime, maxHours: MAX_ENTRY_HOURS, maxAgeDays: MAX_ENTRY_AGE_DAYS },
  );
}
