import type { AttendanceCounts } from './types';

export const MINIMUM_ATTENDANCE_PERCENT = 75;

export interface Attendance {
  /** Rounded to one decimal; null when no session counts. */
  percent: number | null;
  isAtRisk: boolean;
}

/** Late counts as attended and excused does not count. The rounded percent decides isAtRisk. */
export function calculateAttendance(counts: AttendanceCounts): Attendance {
  const attendedCount = counts.presentCount + counts.lateCount;
  const sessionCount = attendedCount + counts.absentCount;
  if (sessionCount === 0) {
    return { percent: null, isAtRisk: false };
  }
  const percent = Math.round((attendedCount * 1000) / sessionCount) / 10;
  return { percent, isAtRisk: percent < MINIMUM_ATTENDANCE_PERCENT };
}

/** Returns the number of consecutive attended sessions after which isAtRisk is false. */
export function countSessionsToRecover(counts: AttendanceCounts): number {
  let { presentCount } = counts;
  while (calculateAttendance({ ...counts, presentCount }).isAtRisk) {
    presentCount += 1;
  }
  return presentCount - counts.presentCount;
}
