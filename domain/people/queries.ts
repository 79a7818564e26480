import { createSearchTerm } from '@/domain/common/search';
import type { Timestamp } from '@/domain/common/time';
import type { Filter, Query } from '@/domain/database/query';
import { INCOMPLETE_ACCOUNT_STATUSES, type Role } from './types';

export interface PeopleFilter {
  role?: Role;
  active?: boolean;
  searchText?: string;
}

export function buildPeopleQuery({ role, active, searchText = '' }: PeopleFilter): Query<'users'> {
  const filters: Filter<'users'>[] = [];
  const searchTerm = createSearchTerm(searchText);
  if (role) {
    filters.push(['role', '==', role]);
  }
  if (active !== undefined) {
    filters.push(['active', '==', active]);
  }
  if (searchTerm) {
    filters.push(['searchPrefixes', 'array-contains', searchTerm]);
  }
  return { collection: 'users', filters, orderBy: [['fullName', 'asc']] };
}

export function buildUserByEmailQuery(email: string): Query<'users'> {
  return { collection: 'users', filters: [['email', '==', email]], limit: 1 };
}

export function buildIncompleteAccountsQuery(): Query<'users'> {
  return {
    collection: 'users',
    filters: [
      ['active', '==', true],
      ['accountStatus', 'in', [...INCOMPLETE_ACCOUNT_STATUSES]],
    ],
    orderBy: [['fullName', 'asc']],
  };
}

export function buildMentorsToReassignQuery(): Query<'users'> {
  return { collection: 'users', filters: [['hasEntriesToReassign', '==', true]] };
}

/** Includes cancelled sessions. */
export function buildFutureSessionsQuery(
  field: 'facilitatorId' | 'cohortId',
  id: string,
  now: Timestamp,
): Query<'sessions'> {
  return {
    collection: 'sessions',
    filters: [
      [field, '==', id],
      ['start', '>=', now],
    ],
    orderBy: [['start', 'asc']],
  };
}
