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

/** The collections whose documents refer to a module. */
export const MODULE_RECORD_COLLECTIONS = [
  'evidence',
  'logEntries',
  'moduleResults',
  'sessions',
] as const;
type ModuleRecordCollection = (typeof MODULE_RECORD_COLLECTIONS)[number];

export function buildModuleRecordsQuery(
  collection: ModuleRecordCollection,
  moduleId: string,
): Query<ModuleRecordCollection> {
  return { collection, filters: [['moduleId', '==', moduleId]] };
}

export function buildLessonProgressQuery(lessonId: string): Query<'lessonProgress'> {
  return { collection: 'lessonProgress', filters: [['lessonId', '==', lessonId]] };
}
