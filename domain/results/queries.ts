import { createSearchTerm } from '@/domain/common/search';
import type { Filter, Query } from '@/domain/database/query';
import type { EnrolmentStatus } from '@/domain/enrolments/types';
import type { ModuleResult } from './types';

export type LearnerModule = Pick<ModuleResult, 'learnerId' | 'enrolmentId' | 'moduleId'>;

/** By name. A null status and a blank searchText match every enrolment. */
export function buildEnrolmentSearchQuery(
  status: EnrolmentStatus | null,
  searchText: string,
): Query<'enrolments'> {
  const filters: Filter<'enrolments'>[] = status ? [['status', '==', status]] : [];
  const searchTerm = createSearchTerm(searchText);
  return {
    collection: 'enrolments',
    filters: searchTerm ? [...filters, ['searchPrefixes', 'array-contains', searchTerm]] : filters,
    orderBy: [['learnerName', 'asc']],
  };
}

/** Latest attempt first. */
export function buildAttemptsQuery(learnerModule: LearnerModule): Query<'moduleResults'> {
  return {
    collection: 'moduleResults',
    filters: [
      ['learnerId', '==', learnerModule.learnerId],
      ['enrolmentId', '==', learnerModule.enrolmentId],
      ['moduleId', '==', learnerModule.moduleId],
    ],
    orderBy: [['attemptNumber', 'desc']],
  };
}
