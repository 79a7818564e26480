import { countDaysBetween, MINUTES_PER_HOUR, type CalendarDate } from '@/domain/common/time';
import type { ProgressSummary } from '@/domain/progress/types';

/** Hours are approved after they are worked, so without this every new learner would be behind. */
const SIGN_OFF_GRACE_DAYS = 14;

/**
 * Spreads requiredHours evenly over the enrolment and returns the shortfall in approved minutes by
 * today. Returns 0 for a learner who has the hours that were due SIGN_OFF_GRACE_DAYS ago.
 */
export function calculateMinutesBehind(
  {
    startDate,
    endDate,
    approvedMinutes,
  }: Pick<ProgressSummary, 'startDate' | 'endDate' | 'approvedMinutes'>,
  requiredHours: number,
  today: CalendarDate,
): number {
  const totalDays = Math.max(countDaysBetween(startDate, endDate), 1);
  const elapsedDays = countDaysBetween(startDate, today);

  function getExpectedMinutes(dayCount: number): number {
    return Math.floor(
      (requiredHours * MINUTES_PER_HOUR * Math.min(dayCount, totalDays)) / totalDays,
    );
  }

  const isBehind = approvedMinutes < getExpectedMinutes(elapsedDays - SIGN_OFF_GRACE_DAYS);
  return isBehind ? getExpectedMinutes(elapsedDays) - approvedMinutes : 0;
}
