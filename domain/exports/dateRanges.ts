import * as z from 'zod/mini';
import { calendarDateSchema } from '@/domain/common/schemas';
import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@/domain/common/time';

export const dateRangeSchema = z
  .object({ fromDate: calendarDateSchema, toDate: calendarDateSchema })
  .check(
    z.refine(({ fromDate, toDate }) => fromDate <= toDate, {
      path: ['toDate'],
      error: 'exports.dates_reversed',
    }),
  );

/** Both dates are inclusive. */
export type DateRange = z.output<typeof dateRangeSchema>;

export const PERIODS = ['thisMonth', 'lastMonth', 'lastYear'] as const;
export type Period = (typeof PERIODS)[number];

export function getDateRangeByPeriod(today: CalendarDate): Record<Period, DateRange> {
  const monthStartDate = `${today.slice(0, 7)}-01`;
  return {
    thisMonth: { fromDate: monthStartDate, toDate: today },
    lastMonth: {
      fromDate: addCalendarMonths(monthStartDate, -1),
      toDate: addCalendarDays(monthStartDate, -1),
    },
    lastYear: { fromDate: addCalendarDays(addCalendarMonths(today, -12), 1), toDate: today },
  };
}
