import * as z from 'zod/mini';
import { calendarDateSchema, clockTimeSchema, idSchema, nameSchema } from '@/domain/common/schemas';
import { countWeeklySessions, MAX_SERIES_SESSION_COUNT, SERIES_SCOPES } from './series';
import { SESSION_TYPES } from './types';

export const seriesScopeSchema = z.enum(SERIES_SCOPES);

export const sessionDetailsSchema = z
  .object({
    type: z.enum(SESSION_TYPES),
    title: nameSchema,
    moduleId: z.nullable(idSchema),
    date: calendarDateSchema,
    startTime: clockTimeSchema,
    endTime: clockTimeSchema,
    venue: nameSchema,
    facilitatorId: idSchema,
  })
  .check(
    z.refine(({ startTime, endTime }) => endTime > startTime, {
      error: 'schedule.end_not_after_start',
      path: ['endTime'],
    }),
  );

/** A session with its optional weekly repeat. */
export const sessionPlanSchema = z
  .object({ details: sessionDetailsSchema, repeatUntil: z.nullable(calendarDateSchema) })
  .check(
    z.refine(({ details, repeatUntil }) => countWeeklySessions(details.date, repeatUntil) >= 1, {
      error: 'schedule.repeat_before_start',
      path: ['repeatUntil'],
    }),
    z.refine(
      ({ details, repeatUntil }) =>
        countWeeklySessions(details.date, repeatUntil) <= MAX_SERIES_SESSION_COUNT,
      {
        error: 'schedule.too_many_sessions',
        path: ['repeatUntil'],
        params: { maximum: MAX_SERIES_SESSION_COUNT },
      },
    ),
  );

export type SessionDetails = z.infer<typeof sessionDetailsSchema>;
export type SessionPlan = z.infer<typeof sessionPlanSchema>;
