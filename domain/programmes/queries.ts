import type { Query } from '@/domain/database/query';

/** Includes archived programmes. */
export function buildProgrammesQuery(): Query<'programmes'> {
  return { collection: 'programmes', filters: [], orderBy: [['title', 'asc']] };
}

export function buildProgrammeCohortsQuery(programmeId: string): Query<'cohorts'> {
  return {
    collection: 'cohorts',
    filters: [['programmeId', '==', programmeId]],
    orderBy: [['name', 'asc']],
  };
}

export function buildCohortsQuery(): Query<'cohorts'> {
  return {
    collection: 'cohorts',
    filters: [],
    orderBy: [
      ['programmeTitle', 'asc'],
      ['name', 'asc'],
    ],
  };
}
