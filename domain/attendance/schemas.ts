import * as z from 'zod/mini';
import { idSchema, reasonSchema } from '@/domain/common/schemas';
import { ATTENDANCE_STATUSES } from './types';

const MAX_REGISTER_MARK_COUNT = 500;

const statusSchema = z.enum(ATTENDANCE_STATUSES);
const markSchema = z.object({ enrolmentId: idSchema, status: statusSchema });
/** previousStatus is the mark that the phone showed, or null when it showed none. */
const markChangeSchema = z.extend(markSchema, { previousStatus: z.nullable(statusSchema) });

export type Mark = z.infer<typeof markSchema>;
export type MarkChange = z.infer<typeof markChangeSchema>;

function hasUniqueEnrolmentIds(marks: Mark[]): boolean {
  return new Set(marks.map((mark) => mark.enrolmentId)).size === marks.length;
}

export const submitRegisterSchema = z.object({
  sessionId: idSchema,
  marks: z
    .array(markSchema)
    .check(z.maxLength(MAX_REGISTER_MARK_COUNT), z.refine(hasUniqueEnrolmentIds)),
});

export const editRegisterSchema = z.object({
  sessionId: idSchema,
  marks: z
    .array(markChangeSchema)
    .check(z.minLength(1), z.maxLength(MAX_REGISTER_MARK_COUNT), z.refine(hasUniqueEnrolmentIds)),
  reason: reasonSchema,
});
