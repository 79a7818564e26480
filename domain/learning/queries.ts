import type { Query } from '@/domain/database/query';

export function buildPublishedModulesQuery(programmeId: string): Query<'modules'> {
  return {
    collection: 'modules',
    filters: [
      ['programmeId', '==', programmeId],
      ['status', '==', 'published'],
    ],
    orderBy: [['order', 'asc']],
  };
}
