import type { CommandContext } from '@/domain/commands/types';
import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import type { Lesson, Module } from '@/domain/learning/types';
import { assertCanEditContent } from './permissions';
import { buildModuleLessonsQuery } from './queries';

export interface ModuleContent {
  module: Module;
  /** Sorted by order, drafts included. */
  lessons: Lesson[];
}

export async function readModuleContent(
  reader: DocumentReader,
  moduleId: string,
): Promise<ModuleContent> {
  const [module, lessons] = await Promise.all([
    requireDocument(reader, 'modules', moduleId),
    reader.listDocuments(buildModuleLessonsQuery(moduleId)),
  ]);
  return { module, lessons };
}

export async function requireEditableModule(
  moduleId: string,
  { actor, reader }: CommandContext,
): Promise<Module> {
  const module = await requireDocument(reader, 'modules', moduleId);
  assertCanEditContent(actor, module);
  return module;
}

export async function requireEditableLesson(
  lessonId: string,
  { actor, reader }: CommandContext,
): Promise<ModuleContent & { lesson: Lesson }> {
  const lesson = await requireDocument(reader, 'lessons', lessonId);
  assertCanEditContent(actor, lesson);
  return { lesson, ...(await readModuleContent(reader, lesson.moduleId)) };
}
