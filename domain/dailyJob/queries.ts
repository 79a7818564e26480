import { addCalendarDays, createTimestamp, type CalendarDate } from '@/domain/common/time';
import type { Query } from '@/domain/database/query';

export function buildExpiringDocumentsQuery(
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): Query<'learnerDocuments'> {
  return {
    collection: 'learnerDocuments',
    filters: [
      ['expiresOn', '>=', firstDate],
      ['expiresOn', '<=', lastDate],
    ],
    orderBy: [['expiresOn', 'asc']],
  };
}

export function buildSessionsOnDateQuery(date: CalendarDate): Query<'sessions'> {
  return {
    collection: 'sessions',
    filters: [
      ['start', '>=', createTimestamp(date)],
      ['start', '<', createTimestamp(addCalendarDays(date, 1))],
    ],
    orderBy: [['start', 'asc']],
  };
}
