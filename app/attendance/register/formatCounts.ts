import type { TFunction } from 'i18next';
import { ATTENDANCE_STATUSES, type AttendanceCounts } from '@/domain/attendance/types';

/** Returns text such as "21 present · 1 late", without the statuses that nobody has. */
export function formatCounts(counts: AttendanceCounts, t: TFunction): string {
  return ATTENDANCE_STATUSES.filter((status) => counts[`${status}Count`] > 0)
    .map((status) => t(`attendance.counts.${status}`, { total: counts[`${status}Count`] }))
    .join(' · ');
}
