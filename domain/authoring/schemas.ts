import * as z from 'zod/mini';
import { createRequiredTextSchema, idSchema, nameSchema } from '@/domain/common/schemas';
import { MODULE_KINDS, PUBLICATION_STATUSES } from '@/domain/learning/types';
import { mediaReferencesSchema } from '@/domain/media/schemas';
import type { AnyFile } from '@/domain/media/types';

export const MAX_MODULES_PER_PROGRAMME = 200;
export const MAX_TASKS_PER_MODULE = 50;
export const MAX_LESSONS_PER_MODULE = 50;
export const MAX_LESSON_BODY_LENGTH = 20_000;
const MAX_MODULE_CREDITS = 999;

export const moduleFieldsSchema = z.object({
  moduleCode: nameSchema,
  title: nameSchema,
  kind: z.enum(MODULE_KINDS),
  credits: z.int().check(z.minimum(0), z.maximum(MAX_MODULE_CREDITS)),
  tasks: z.array(nameSchema).check(z.maxLength(MAX_TASKS_PER_MODULE)),
});

export const moduleInputSchema = z.extend(moduleFieldsSchema, {
  id: idSchema,
  programmeId: idSchema,
});

const lessonFieldsSchema = z.object({
  title: nameSchema,
  body: createRequiredTextSchema(MAX_LESSON_BODY_LENGTH),
});

export const lessonInputSchema = z.extend(lessonFieldsSchema, {
  id: idSchema,
  moduleId: idSchema,
  status: z.enum(PUBLICATION_STATUSES),
  media: mediaReferencesSchema,
});

/** The editor's values. The sync queue uploads files and sends them as `media`. */
export const lessonFormSchema = z.extend(lessonFieldsSchema, {
  files: z.array(z.custom<AnyFile>()),
});

export type LessonFormValues = z.infer<typeof lessonFormSchema>;
export type ModuleFields = z.infer<typeof moduleFieldsSchema>;
export type ModuleInput = z.infer<typeof moduleInputSchema>;
