import { AppError } from '@/domain/common/errors';
import type { CalendarDate } from '@/domain/common/time';
import type { Enrolment, EnrolmentChange, EnrolmentStatus } from './types';

/** A learner has at most one enrolment with these statuses in a programme. */
export const OPEN_STATUSES: EnrolmentStatus[] = ['active', 'suspended'];

export const NEXT_STATUSES: Record<EnrolmentStatus, EnrolmentStatus[]> = {
  active: ['suspended', 'completed', 'withdrawn'],
  suspended: ['active', 'withdrawn'],
  completed: ['active'],
  withdrawn: ['active'],
};

export function isEnrolmentOpen({ status }: Enrolment): boolean {
  return OPEN_STATUSES.includes(status);
}

export function isReasonRequired(status: EnrolmentStatus): boolean {
  return status === 'suspended' || status === 'withdrawn';
}

/**
 * A change can be backdated as far as the previous one. It cannot be postdated, because `status`
 * holds the current value; before an enrolment starts, changes take its start date.
 */
export function getChangeDateRange(
  { changes, startDate }: Enrolment,
  today: CalendarDate,
): { minimumDate: CalendarDate; maximumDate: CalendarDate } {
  const minimumDate = changes.at(-1)?.date ?? startDate;
  return { minimumDate, maximumDate: today > minimumDate ? today : minimumDate };
}

export function appendChange(
  enrolment: Enrolment,
  change: EnrolmentChange,
  today: CalendarDate,
): EnrolmentChange[] {
  const { minimumDate, maximumDate } = getChangeDateRange(enrolment, today);
  if (change.date < minimumDate || change.date > maximumDate) {
    throw new AppError(
      'enrolments.date_out_of_range',
      `date ${change.date} is not between ${minimumDate} and ${maximumDate}`,
    );
  }
  return [...enrolment.changes, change];
}

/**
 * Returns the changes with the first one moved to startDate. Other changes that were dated on the
 * previous start follow it to a later date, and are never backdated to before today.
 */
export function moveStartDate(
  enrolment: Enrolment,
  startDate: CalendarDate,
  today: CalendarDate,
): EnrolmentChange[] {
  const nextChange = enrolment.changes.find((change) => change.date > enrolment.startDate);
  if (nextChange && startDate > nextChange.date) {
    throw new AppError(
      'enrolments.start_after_change',
      `startDate ${startDate} follows the change dated ${nextChange.date}`,
    );
  }
  return enrolment.changes.map((change, index) => {
    const earliestDate = change.date > today ? today : change.date;
    return { ...change, date: index === 0 || startDate > earliestDate ? startDate : earliestDate };
  });
}
