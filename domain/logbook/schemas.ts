import * as z from 'zod/mini';
import {
  calendarDateSchema,
  clockTimeSchema,
  createRequiredTextSchema,
  idSchema,
  MAX_COMMENT_LENGTH,
  nameSchema,
} from '@/domain/common/schemas';

export const logEntryInputSchema = z.object({
  id: idSchema,
  enrolmentId: idSchema,
  date: calendarDateSchema,
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
  breakMinutes: z.int(),
  task: createRequiredTextSchema(MAX_COMMENT_LENGTH),
  workplace: nameSchema,
  moduleId: z.nullable(idSchema),
  mentorId: idSchema,
});

export type LogEntryInput = z.infer<typeof logEntryInputSchema>;
