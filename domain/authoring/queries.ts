import type { Query } from '@/domain/database/query';

/** Includes draft and archived modules, so only staff may run it. */
export function buildProgrammeModulesQuery(programmeId: string): Query<'modules'> {
  return {
    collection: 'modules',
    filters: [['programmeId', '==', programmeId]],
    orderBy: [['order', 'asc']],
  };
}

/** Includes draft lessons, so only staff may run it. */
export function buildModuleLessonsQuery(moduleId: string): Query<'lessons'> {
  return {
    collection: 'lessons',
    filters: [['moduleId', '==', moduleId]],
    orderBy: [['order', 'asc']],
  };
}
