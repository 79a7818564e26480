import type { DocumentReader } from '@/domain/database/reader';
import { setDocument, updateDocument, type Write } from '@/domain/database/writes';
import { listLessonIds } from '@/domain/learning/lessonOrder';
import type { Lesson, Module } from '@/domain/learning/types';
import { mergeOrderedItems } from './ordering';
import { buildModuleLessonsQuery, buildProgrammeModulesQuery } from './queries';

export function isPublished(content: Module | Lesson): boolean {
  return content.status === 'published';
}

/** Stores changedModules and recomputes their programme's publishedLessonIds. */
async function createModuleWrites(
  reader: DocumentReader,
  programmeId: string,
  changedModules: Module[],
): Promise<Write[]> {
  const storedModules = await reader.listDocuments(buildProgrammeModulesQuery(programmeId));
  const modules = mergeOrderedItems(storedModules, changedModules);
  return [
    ...changedModules.map((module) => setDocument('modules', module)),
    updateDocument('programmes', programmeId, {
      publishedLessonIds: listLessonIds(modules.filter(isPublished)),
    }),
  ];
}

/** Stores modules whose status changed, and copies that status to their lessons. */
export async function createModuleStatusWrites(
  reader: DocumentReader,
  programmeId: string,
  changedModules: Module[],
): Promise<Write[]> {
  const lessonWrites = await Promise.all(
    changedModules.map(async ({ id, status }) => {
      const lessons = await reader.listDocuments(buildModuleLessonsQuery(id));
      return lessons.map((lesson) =>
        updateDocument('lessons', lesson.id, { moduleStatus: status }),
      );
    }),
  );
  return [
    ...lessonWrites.flat(),
    ...(await createModuleWrites(reader, programmeId, changedModules)),
  ];
}

/** Updates the module's and the programme's lesson lists to match sortedLessons. */
export function createLessonListWrites(
  reader: DocumentReader,
  module: Module,
  sortedLessons: Lesson[],
): Promise<Write[]> {
  const publishedLessons = sortedLessons
    .filter(isPublished)
    .map(({ id, title }) => ({ id, title }));
  return createModuleWrites(reader, module.programmeId, [{ ...module, publishedLessons }]);
}
