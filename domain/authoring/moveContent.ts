import * as z from 'zod/mini';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/common/schemas';
import { updateDocument } from '@/domain/database/writes';
import { createLessonAuditEntry, createModuleAuditEntry } from './auditEntries';
import { requireEditableLesson, requireEditableModule } from './editableContent';
import { mergeOrderedItems, MOVE_DIRECTIONS, swapWithNeighbour } from './ordering';
import { AUTHOR_ROLES } from './permissions';
import { createLessonListWrites } from './publication';
import { buildProgrammeModulesQuery } from './queries';

const directionSchema = z.enum(MOVE_DIRECTIONS);

export const moveModule = defineCommand({
  roles: AUTHOR_ROLES,
  inputSchema: z.object({ moduleId: idSchema, direction: directionSchema }),
  async execute({ moduleId, direction }, context) {
    const module = await requireEditableModule(moduleId, context);
    const modules = await context.reader.listDocuments(
      buildProgrammeModulesQuery(module.programmeId),
    );
    const activeModules = modules.filter(({ archived }) => !archived);
    const movedModules = swapWithNeighbour(activeModules, module, direction);
    return {
      writes: movedModules.map(({ id, order }) => updateDocument('modules', id, { order })),
      auditEntries: movedModules.map((movedModule) =>
        createModuleAuditEntry('authoring.module_moved', movedModule),
      ),
    };
  },
});

export const moveLesson = defineCommand({
  roles: AUTHOR_ROLES,
  inputSchema: z.object({ lessonId: idSchema, direction: directionSchema }),
  async execute({ lessonId, direction }, context) {
    const { lesson, module, lessons } = await requireEditableLesson(lessonId, context);
    const movedLessons = swapWithNeighbour(lessons, lesson, direction);
    if (movedLessons.length === 0) {
      return { writes: [], auditEntries: [] };
    }
    const sortedLessons = mergeOrderedItems(lessons, movedLessons);
    return {
      writes: [
        ...movedLessons.map(({ id, order }) => updateDocument('lessons', id, { order })),
        ...(await createLessonListWrites(context.reader, module, sortedLessons)),
      ],
      auditEntries: movedLessons.map((movedLesson) =>
        createLessonAuditEntry('authoring.lesson_moved', movedLesson),
      ),
    };
  },
});
