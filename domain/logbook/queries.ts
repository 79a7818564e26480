import type { CalendarDate } from '@/domain/common/time';
import type { Query } from '@/domain/database/query';
import type { Enrolment } from '@/domain/enrolments/types';

/** Small, because the Logbook loads this page in addition to its own. */
const REJECTED_PAGE_SIZE = 10;

/** Newest first. */
export function buildLogEntriesQuery(
  enrolment: Pick<Enrolment, 'id' | 'learnerId'>,
): Query<'logEntries'> {
  return {
    collection: 'logEntries',
    filters: [
      ['learnerId', '==', enrolment.learnerId],
      ['enrolmentId', '==', enrolment.id],
    ],
    orderBy: [
      ['date', 'desc'],
      ['startTime', 'desc'],
    ],
  };
}

export function buildRejectedLogEntriesQuery(
  enrolment: Pick<Enrolment, 'id' | 'learnerId'>,
): Query<'logEntries'> {
  const query = buildLogEntriesQuery(enrolment);
  return {
    ...query,
    filters: [...query.filters, ['status', '==', 'rejected']],
    limit: REJECTED_PAGE_SIZE,
  };
}

/** Covers all of the learner's enrolments, because the same hour cannot count for two of them. */
export function buildLogEntriesOnDateQuery(
  learnerId: string,
  date: CalendarDate,
): Query<'logEntries'> {
  return {
    collection: 'logEntries',
    filters: [
      ['learnerId', '==', learnerId],
      ['date', '==', date],
    ],
  };
}
