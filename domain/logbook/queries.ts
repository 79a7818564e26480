import type { CalendarDate } from '@/domain/common/time';
import type { Query } from '@/domain/database/query';
import type { Enrolment } from '@/domain/enrolments/types';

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

/** A query and not a lookup, because the rules refuse to get an entry that is still only queued. */
export function buildLogEntryQuery(learnerId: string, entryId: string): Query<'logEntries'> {
  return {
    collection: 'logEntries',
    filters: [
      ['learnerId', '==', learnerId],
      ['id', '==', entryId],
    ],
  };
}
