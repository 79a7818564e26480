import * as z from 'zod/mini';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  idSchema,
  MAX_COMMENT_LENGTH,
  MAX_NAME_LENGTH,
} from '@/domain/common/schemas';
import { isReasonRequired } from './statusRules';
import { ENROLMENT_STATUSES } from './types';

export const MAX_MENTOR_COUNT = 10;
export const MAX_REASSIGNED_ENROLMENT_COUNT = 100;

const detailsShape = {
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  workplace: createOptionalTextSchema(MAX_NAME_LENGTH),
  mentorIds: z.array(idSchema).check(z.maxLength(MAX_MENTOR_COUNT)),
};

export const dateOrderCheck = z.refine<{ startDate: string; endDate: string }>(
  ({ startDate, endDate }) => endDate > startDate,
  { message: 'enrolments.end_not_after_start', path: ['endDate'] },
);

export const newEnrolmentSchema = z
  .object({ ...detailsShape, cohortId: idSchema })
  .check(dateOrderCheck);

export const enrolLearnerSchema = z.object({ learnerId: idSchema, enrolment: newEnrolmentSchema });

export const updateEnrolmentSchema = z.object({
  enrolmentId: idSchema,
  enrolment: z.object(detailsShape).check(dateOrderCheck),
});

const changeShape = {
  enrolmentId: idSchema,
  /** The first day on which the change applies. */
  date: calendarDateSchema,
  reason: createOptionalTextSchema(MAX_COMMENT_LENGTH),
};

export const statusChangeSchema = z
  .object({ ...changeShape, status: z.enum(ENROLMENT_STATUSES) })
  .check(
    z.refine(({ status, reason }) => reason !== '' || !isReasonRequired(status), {
      message: 'enrolments.reason_required',
      path: ['reason'],
    }),
  );

export const cohortChangeSchema = z.object({ ...changeShape, cohortId: idSchema });

export const reassignmentSchema = z.object({
  mentorId: idSchema,
  newMentorId: idSchema,
  enrolmentIds: z
    .array(idSchema)
    .check(z.minLength(1), z.maxLength(MAX_REASSIGNED_ENROLMENT_COUNT)),
});

export type NewEnrolmentInput = z.infer<typeof newEnrolmentSchema>;
