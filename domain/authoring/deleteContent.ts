import * as z from 'zod/mini';
import { defineCommand } from '@/domain/commands/defineCommand';
import { AppError } from '@/domain/common/errors';
import { idSchema } from '@/domain/common/schemas';
import { hasDocuments, requireDocument, type DocumentReader } from '@/domain/database/reader';
import { deleteDocument, updateDocument } from '@/domain/database/writes';
import { createDetachWrites } from '@/domain/media/attachUploads';
import { createLessonAuditEntry, createModuleAuditEntry } from './auditEntries';
import { readModuleContent, requireEditableLesson, type ModuleContent } from './editableContent';
import { assertCanEditContent, AUTHOR_ROLES } from './permissions';
import { createLessonListWrites } from './publication';
import {
  buildLessonProgressQuery,
  buildModuleRecordsQuery,
  MODULE_RECORD_COLLECTIONS,
} from './queries';

async function hasModuleRecords(
  reader: DocumentReader,
  { module, lessons }: ModuleContent,
): Promise<boolean> {
  const results = await Promise.all([
    ...MODULE_RECORD_COLLECTIONS.map((collection) =>
      hasDocuments(reader, buildModuleRecordsQuery(collection, module.id)),
    ),
    ...lessons.map((lesson) => hasDocuments(reader, buildLessonProgressQuery(lesson.id))),
  ]);
  return results.includes(true);
}

/** Deletes a module with its lessons, unless a training record or a session refers to either. */
export const deleteModule = defineCommand({
  roles: AUTHOR_ROLES,
  inputSchema: z.object({ moduleId: idSchema }),
  async execute({ moduleId }, { actor, now, reader }) {
    const { module, lessons } = await readModuleContent(reader, moduleId);
    [module, ...lessons].forEach((content) => assertCanEditContent(actor, content));
    if (await hasModuleRecords(reader, { module, lessons })) {
      throw new AppError('authoring.module_has_records', `moduleId ${moduleId} has records`);
    }
    const programme = await requireDocument(reader, 'programmes', module.programmeId);
    const lessonIds = lessons.map((lesson) => lesson.id);
    return {
      writes: [
        deleteDocument('modules', moduleId),
        ...lessonIds.map((lessonId) => deleteDocument('lessons', lessonId)),
        ...lessons.flatMap((lesson) => createDetachWrites(lesson.attachments, now)),
        updateDocument('programmes', programme.id, {
          publishedLessonIds: programme.publishedLessonIds.filter((id) => !lessonIds.includes(id)),
        }),
      ],
      auditEntries: [
        createModuleAuditEntry('authoring.module_deleted', module),
        ...lessons.map((lesson) => createLessonAuditEntry('authoring.lesson_deleted', lesson)),
      ],
    };
  },
});

export const deleteLesson = defineCommand({
  roles: AUTHOR_ROLES,
  inputSchema: z.object({ lessonId: idSchema }),
  async execute({ lessonId }, context) {
    const { lesson, module, lessons } = await requireEditableLesson(lessonId, context);
    if (await hasDocuments(context.reader, buildLessonProgressQuery(lessonId))) {
      throw new AppError('authoring.lesson_has_records', `lessonId ${lessonId} has lessonProgress`);
    }
    const remainingLessons = lessons.filter(({ id }) => id !== lessonId);
    return {
      writes: [
        deleteDocument('lessons', lessonId),
        ...createDetachWrites(lesson.attachments, context.now),
        ...(await createLessonListWrites(context.reader, module, remainingLessons)),
      ],
      auditEntries: [createLessonAuditEntry('authoring.lesson_deleted', lesson)],
    };
  },
});
