import type { Query } from '@/domain/database/query';

/** Firestore's limit for the values of an `in` filter. */
export const MAX_FILTER_VALUE_COUNT = 30;

export function buildUsersByEmailQuery(emails: string[]): Query<'users'> {
  return { collection: 'users', filters: [['email', 'in', emails]] };
}

export function buildEnrolmentsByLearnerQuery(learnerIds: string[]): Query<'enrolments'> {
  return { collection: 'enrolments', filters: [['learnerId', 'in', learnerIds]] };
}

export function buildIdentitiesByNumberQuery(identityNumbers: string[]): Query<'userIdentities'> {
  return { collection: 'userIdentities', filters: [['identityNumber', 'in', identityNumbers]] };
}
