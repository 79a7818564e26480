import { createSearchTerm } from '@/domain/common/search';
import type { Filter, Query } from '@/domain/database/query';
import { OPEN_STATUSES } from './statusRules';
import type { EnrolmentStatus } from './types';

export interface CohortEnrolmentsFilter {
  cohortId: string;
  status?: EnrolmentStatus | null;
  searchText?: string;
}

export function buildCohortEnrolmentsQuery({
  cohortId,
  status,
  searchText = '',
}: CohortEnrolmentsFilter): Query<'enrolments'> {
  const filters: Filter<'enrolments'>[] = [['cohortId', '==', cohortId]];
  const searchTerm = createSearchTerm(searchText);
  if (status) {
    filters.push(['status', '==', status]);
  }
  if (searchTerm) {
    filters.push(['searchPrefixes', 'array-contains', searchTerm]);
  }
  return { collection: 'enrolments', filters, orderBy: [['learnerName', 'asc']] };
}

/** The open enrolments to which the mentor is assigned. */
export function buildMentorEnrolmentsQuery(mentorId: string): Query<'enrolments'> {
  return {
    collection: 'enrolments',
    filters: [
      ['mentorIds', 'array-contains', mentorId],
      ['status', 'in', OPEN_STATUSES],
    ],
    orderBy: [['learnerName', 'asc']],
  };
}

export function buildPendingMentorshipEntriesQuery(
  mentorId: string,
  enrolmentId: string,
): Query<'logEntries'> {
  return {
    collection: 'logEntries',
    filters: [
      ['mentorId', '==', mentorId],
      ['enrolmentId', '==', enrolmentId],
      ['status', '==', 'pending'],
    ],
  };
}
