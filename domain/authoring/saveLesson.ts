import * as z from 'zod/mini';
import type { AuditEntry } from '@/domain/audit/types';
import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandOutcome } from '@/domain/commands/types';
import { AppError } from '@/domain/common/errors';
import { idSchema } from '@/domain/common/schemas';
import type { DocumentReader } from '@/domain/database/reader';
import { setDocument } from '@/domain/database/writes';
import { PUBLICATION_STATUSES, type Lesson } from '@/domain/learning/types';
import { attachUploads, createDetachWrites } from '@/domain/media/attachUploads';
import type { User } from '@/domain/people/types';
import { createLessonAuditEntry } from './auditEntries';
import { readModuleContent, requireEditableLesson, type ModuleContent } from './editableContent';
import { getNextOrder, mergeOrderedItems } from './ordering';
import { assertCanEditContent, assertModuleNotArchived, AUTHOR_ROLES } from './permissions';
import { createLessonListWrites, isPublished } from './publication';
import { lessonInputSchema, MAX_LESSONS_PER_MODULE } from './schemas';

function getAuditAction(lesson: Lesson, storedLesson?: Lesson): AuditEntry['action'] {
  if (!storedLesson) {
    return 'authoring.lesson_created';
  }
  if (lesson.status === storedLesson.status) {
    return 'authoring.lesson_updated';
  }
  return isPublished(lesson) ? 'authoring.lesson_published' : 'authoring.lesson_unpublished';
}

async function createLessonOutcome(
  reader: DocumentReader,
  { module, lessons }: ModuleContent,
  lesson: Lesson,
): Promise<CommandOutcome> {
  const storedLesson = lessons.find(({ id }) => id === lesson.id);
  return {
    writes: [
      setDocument('lessons', lesson),
      ...(await createLessonListWrites(reader, module, mergeOrderedItems(lessons, [lesson]))),
    ],
    auditEntries: [createLessonAuditEntry(getAuditAction(lesson, storedLesson), lesson)],
  };
}

function createEmptyLesson(id: string, { module, lessons }: ModuleContent, author: User): Lesson {
  assertModuleNotArchived(module);
  if (lessons.length >= MAX_LESSONS_PER_MODULE) {
    throw new AppError(
      'authoring.too_many_lessons',
      `moduleId ${module.id} already has ${lessons.length} lessons`,
      { maximum: MAX_LESSONS_PER_MODULE },
    );
  }
  return {
    id,
    providerId: module.providerId,
    programmeId: module.programmeId,
    moduleId: module.id,
    moduleStatus: module.status,
    authorId: author.id,
    order: getNextOrder(lessons),
    status: 'draft',
    title: '',
    body: '',
    attachmentKeys: [],
    attachments: [],
  };
}

/** Creates or updates a lesson. Any facilitator may add their own lesson to any module. */
export const saveLesson = defineCommand({
  roles: AUTHOR_ROLES,
  inputSchema: lessonInputSchema,
  async execute({ id, moduleId, media, ...fields }, context) {
    const { actor, now, reader } = context;
    const storedLesson = await reader.getDocument('lessons', id);
    const content = await readModuleContent(reader, storedLesson?.moduleId ?? moduleId);
    const lesson = storedLesson ?? createEmptyLesson(id, content, actor);
    assertCanEditContent(actor, lesson);

    const { files: attachments, writes: attachWrites } = await attachUploads(
      { purpose: 'attachment', recordId: id, references: media, currentFiles: lesson.attachments },
      context,
    );
    const attachmentKeys = attachments.map(({ key }) => key);
    const removedFiles = lesson.attachments.filter(({ key }) => !attachmentKeys.includes(key));
    const savedLesson = { ...lesson, ...fields, attachments, attachmentKeys };
    const { writes, auditEntries } = await createLessonOutcome(reader, content, savedLesson);
    return {
      writes: [...writes, ...attachWrites, ...createDetachWrites(removedFiles, now)],
      auditEntries,
    };
  },
});

export const setLessonStatus = defineCommand({
  roles: AUTHOR_ROLES,
  inputSchema: z.object({ lessonId: idSchema, status: z.enum(PUBLICATION_STATUSES) }),
  async execute({ lessonId, status }, context) {
    const { lesson, ...content } = await requireEditableLesson(lessonId, context);
    return createLessonOutcome(context.reader, content, { ...lesson, status });
  },
});
