import { sumBy } from '@/domain/common/arrays';
import { ATTENDANCE_STATUSES, type AttendanceCounts, type AttendanceStatus } from './types';

export const EMPTY_COUNTS: AttendanceCounts = {
  presentCount: 0,
  lateCount: 0,
  absentCount: 0,
  excusedCount: 0,
};

/** A null previousStatus adds a mark, and a null status removes one. */
export interface StatusChange {
  previousStatus: AttendanceStatus | null;
  status: AttendanceStatus | null;
}

export function applyStatusChanges(
  counts: AttendanceCounts,
  changes: StatusChange[],
): AttendanceCounts {
  const updatedCounts = { ...counts };
  for (const { previousStatus, status } of changes) {
    if (previousStatus) {
      updatedCounts[`${previousStatus}Count`] -= 1;
    }
    if (status) {
      updatedCounts[`${status}Count`] += 1;
    }
  }
  return updatedCounts;
}

export function countStatuses(marks: Pick<StatusChange, 'status'>[]): AttendanceCounts {
  return applyStatusChanges(
    EMPTY_COUNTS,
    marks.map(({ status }) => ({ previousStatus: null, status })),
  );
}

export function sumCounts(countsList: AttendanceCounts[]): AttendanceCounts {
  return {
    presentCount: sumBy(countsList, (counts) => counts.presentCount),
    lateCount: sumBy(countsList, (counts) => counts.lateCount),
    absentCount: sumBy(countsList, (counts) => counts.absentCount),
    excusedCount: sumBy(countsList, (counts) => counts.excusedCount),
  };
}

export function areCountsEqual(left: AttendanceCounts, right: AttendanceCounts): boolean {
  return ATTENDANCE_STATUSES.every((status) => left[`${status}Count`] === right[`${status}Count`]);
}
