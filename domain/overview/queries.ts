import type { Query } from '@/domain/database/query';
import { ROLES } from '@/domain/people/types';

/** Firestore bills one read for each 1,000 documents that a count covers. */
export const MAX_OVERVIEW_COUNT = 1000;

export function buildActiveEnrolmentsQuery(): Query<'enrolments'> {
  return { collection: 'enrolments', filters: [['status', '==', 'active']] };
}

export function buildActiveStaffQuery(): Query<'users'> {
  const staffRoles = ROLES.filter((role) => role !== 'learner');
  return {
    collection: 'users',
    filters: [
      ['role', 'in', staffRoles],
      ['active', '==', true],
    ],
  };
}
