import type { CalendarDate } from '@/domain/common/time';
import type { Query } from '@/domain/database/query';
import { getFirstChartWeek } from './weeklyAttendance';

export function buildAttendanceWeeksQuery(
  cohortId: string,
  today: CalendarDate,
): Query<'attendanceWeeks'> {
  return {
    collection: 'attendanceWeeks',
    filters: [
      ['cohortId', '==', cohortId],
      ['weekStartDate', '>=', getFirstChartWeek(today)],
    ],
    orderBy: [['weekStartDate', 'asc']],
  };
}
