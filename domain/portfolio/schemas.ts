import * as z from 'zod/mini';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  MAX_COMMENT_LENGTH,
  nameSchema,
} from '@/domain/common/schemas';
import { mediaReferencesSchema } from '@/domain/media/schemas';
import type { AnyFile } from '@/domain/media/types';
import { OUTCOMES } from '@/domain/results/types';

const MAX_DESCRIPTION_LENGTH = 2000;

const mediaRequiredCheck = z.minLength(1, 'portfolio.media_required');

const evidenceFieldsSchema = z.object({
  id: idSchema,
  /** Equals id for an item's first version. */
  itemId: idSchema,
  enrolmentId: idSchema,
  title: nameSchema,
  moduleId: idSchema,
  task: nameSchema,
  description: createRequiredTextSchema(MAX_DESCRIPTION_LENGTH),
  ownWorkDeclared: z.boolean().check(z.refine(Boolean, 'portfolio.declaration_required')),
});

export const evidenceInputSchema = z.extend(evidenceFieldsSchema, {
  media: mediaReferencesSchema.check(mediaRequiredCheck),
});

/** The capture form's values. The sync queue uploads files and sends them as `media`. */
export const evidenceFormSchema = z.extend(evidenceFieldsSchema, {
  files: z.array(z.custom<AnyFile>()).check(mediaRequiredCheck),
});

export const assessmentInputSchema = z
  .object({
    evidenceId: idSchema,
    outcome: z.enum(OUTCOMES, 'portfolio.outcome_required'),
    comment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
  })
  .check(
    z.refine(({ outcome, comment }) => outcome === 'competent' || comment !== '', {
      error: 'portfolio.comment_required',
      path: ['comment'],
    }),
  );

export type EvidenceInput = z.infer<typeof evidenceInputSchema>;
export type EvidenceFormValues = z.infer<typeof evidenceFormSchema>;
export type AssessmentInput = z.infer<typeof assessmentInputSchema>;
