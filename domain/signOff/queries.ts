import type { Query } from '@/domain/database/query';
import type { LogEntry } from '@/domain/logbook/types';

/** Keeps each learner's entries together, oldest first. */
export function buildPendingEntriesQuery(mentorId: string): Query<'logEntries'> {
  return {
    collection: 'logEntries',
    filters: [
      ['mentorId', '==', mentorId],
      ['status', '==', 'pending'],
    ],
    orderBy: [
      ['learnerName', 'asc'],
      ['date', 'asc'],
      ['startTime', 'asc'],
    ],
  };
}

interface SignedEntriesFilter {
  mentorId: string;
  statuses: LogEntry['status'][];
  enrolmentId?: string;
}

/** Most recently signed first. */
export function buildSignedEntriesQuery({
  mentorId,
  statuses,
  enrolmentId,
}: SignedEntriesFilter): Query<'logEntries'> {
  const query: Query<'logEntries'> = {
    collection: 'logEntries',
    filters: [
      ['mentorId', '==', mentorId],
      ['status', 'in', statuses],
    ],
    orderBy: [
      ['signedAt', 'desc'],
      ['date', 'desc'],
    ],
  };
  if (enrolmentId) {
    query.filters.push(['enrolmentId', '==', enrolmentId]);
  }
  return query;
}

export function buildMentorshipsQuery(mentorId: string): Query<'mentorships'> {
  return {
    collection: 'mentorships',
    filters: [['mentorId', '==', mentorId]],
    orderBy: [['learnerName', 'asc']],
  };
}
