import { calculateAttendance, type Attendance } from '@/domain/attendance/calculateAttendance';
import { EMPTY_COUNTS, sumCounts } from '@/domain/attendance/counts';
import type { AttendanceWeek } from '@/domain/attendance/types';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekStartDate,
  type CalendarDate,
} from '@/domain/common/time';

const CHART_WEEK_COUNT = 6;

type WeekCounts = Pick<AttendanceWeek, 'weekStartDate' | 'attendance'>;

export interface WeeklyAttendance extends Attendance {
  weekStartDate: CalendarDate;
}

export function getFirstChartWeek(today: CalendarDate): CalendarDate {
  return addCalendarDays(getWeekStartDate(today), -(CHART_WEEK_COUNT - 1) * DAYS_PER_WEEK);
}

/** Returns consecutive weeks up to the current one. A week without registers has a null percent. */
export function listWeeklyAttendance(weeks: WeekCounts[], today: CalendarDate): WeeklyAttendance[] {
  return Array.from({ length: CHART_WEEK_COUNT }, (_, weekIndex) => {
    const weekStartDate = addCalendarDays(getFirstChartWeek(today), weekIndex * DAYS_PER_WEEK);
    const counts = weeks.find((week) => week.weekStartDate === weekStartDate)?.attendance;
    return { weekStartDate, ...calculateAttendance(counts ?? EMPTY_COUNTS) };
  });
}

/** Returns the attendance over every mark in the weeks that listWeeklyAttendance lists. */
export function calculateChartAttendance(weeks: WeekCounts[], today: CalendarDate): Attendance {
  const chartWeeks = weeks.filter((week) => week.weekStartDate >= getFirstChartWeek(today));
  return calculateAttendance(sumCounts(chartWeeks.map((week) => week.attendance)));
}
