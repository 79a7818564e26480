import type { Query } from '@/domain/database/query';

/** Newest first. */
export function buildLearnerEnrolmentsQuery(learnerId: string): Query<'enrolments'> {
  return {
    collection: 'enrolments',
    filters: [['learnerId', '==', learnerId]],
    orderBy: [['startDate', 'desc']],
  };
}
