import type { Query } from '@/domain/database/query';
import type { Programme } from './types';

export function buildProgrammesQuery({
  archived,
}: Pick<Programme, 'archived'>): Query<'programmes'> {
  return {
    collection: 'programmes',
    filters: [['archived', '==', archived]],
    orderBy: [['title', 'asc']],
  };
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
