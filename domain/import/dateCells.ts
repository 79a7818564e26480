import { calendarDateSchema } from '@/domain/common/schemas';
import { addCalendarDays, getCalendarDate, type CalendarDate } from '@/domain/common/time';
import { createCellError } from './table';

/** English and Afrikaans, the languages in which South African Excel writes month names. */
const MONTH_PATTERNS = [
  /^jan/,
  /^feb/,
  /^(mar|mrt|maart)/,
  /^apr/,
  /^(may|mei)/,
  /^jun/,
  /^jul/,
  /^aug/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^de[cs]/,
];
const EXCEL_EPOCH_DATE = '1899-12-30';
const EXCEL_SERIAL_PATTERN = /^[3-6]\d{4}$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/;
const TIME_OF_DAY_PATTERN = /[ T]\d{1,2}:\d\d.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun|[a-z]+dag\b)[a-z]*,? /;

function splitDate(cell: string): string[] {
  return cell
    .replace(TIME_OF_DAY_PATTERN, '')
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s,./-]+/)
    .filter((part) => part !== '');
}

function createDate(year = '', month = '', day = ''): CalendarDate | null {
  const monthNumber = MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1 || month;
  const date = [
    year.length === 2 ? `20${year}` : year,
    String(monthNumber).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return date.startsWith('20') && calendarDateSchema.safeParse(date).success ? date : null;
}

/** Returns the cell's date in each order of day and month. They are equal if it is unambiguous. */
function readDate(cell: string): {
  dayFirst: CalendarDate | null;
  monthFirst: CalendarDate | null;
} {
  const [first = '', second = '', third, ...otherParts] = splitDate(cell);
  if (/^\d\d?$/.test(first) && /^\d\d?$/.test(second) && otherParts.length === 0) {
    return {
      dayFirst: createDate(third, second, first),
      monthFirst: createDate(third, first, second),
    };
  }
  const date = readUnambiguousDate(cell);
  return { dayFirst: date, monthFirst: date };
}

function readUnambiguousDate(cell: string): CalendarDate | null {
  if (EXCEL_SERIAL_PATTERN.test(cell)) {
    return addCalendarDays(EXCEL_EPOCH_DATE, Number(cell));
  }
  if (TIMESTAMP_PATTERN.test(cell) && !Number.isNaN(Date.parse(cell))) {
    return getCalendarDate(cell);
  }
  const [first = '', second, third, ...otherParts] = splitDate(cell);
  if (otherParts.length > 0) {
    return null;
  }
  if (/^\d{4}$/.test(first)) {
    return createDate(first, second, third);
  }
  return /^\d/.test(first) ? createDate(third, second, first) : createDate(third, first, second);
}

/** True for a date such as 03/25/2027, which shows that its file does not put the day first. */
export function isMonthFirstDate(cell: string): boolean {
  const { dayFirst, monthFirst } = readDate(cell);
  return dayFirst === null && monthFirst !== null;
}

/** Reads 01/02/2027 as 1 February, unless other dates in the file put the month first. */
export function parseDateCell(cell: string, hasMonthFirstDates: boolean): CalendarDate {
  const { dayFirst, monthFirst } = readDate(cell);
  if (hasMonthFirstDates && monthFirst !== null && monthFirst !== dayFirst) {
    throw createCellError('month_first_date', cell);
  }
  if (dayFirst === null) {
    throw createCellError('invalid_date', cell);
  }
  return dayFirst;
}
