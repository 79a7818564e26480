import * as z from 'zod/mini';
import { createOptionalTextSchema, idSchema, MAX_COMMENT_LENGTH } from '@/domain/common/schemas';
import { OUTCOMES } from './types';

export const moduleResultSchema = z
  .object({
    enrolmentId: idSchema,
    moduleId: idSchema,
    /** Follows the latest attempt that the assessor saw, which exposes a concurrent result. */
    attemptNumber: z.int().check(z.minimum(1)),
    outcome: z.enum(OUTCOMES, 'results.outcome_required'),
    comment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
  })
  .check(
    z.refine(({ outcome, comment }) => outcome === 'competent' || comment !== '', {
      path: ['comment'],
      error: 'results.comment_required',
    }),
  );

export type ModuleResultInput = z.input<typeof moduleResultSchema>;
