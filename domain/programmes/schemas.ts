import * as z from 'zod/mini';
import { createRequiredTextSchema, idSchema, nameSchema } from '@/domain/common/schemas';

export const MAX_NQF_LEVEL = 10;
const MAX_QUALIFICATION_CODE_LENGTH = 40;
const MAX_CREDITS = 2000;
const MAX_WIL_HOURS = 20_000;

export const programmeInputSchema = z.object({
  id: idSchema,
  title: nameSchema,
  qualificationCode: createRequiredTextSchema(MAX_QUALIFICATION_CODE_LENGTH),
  nqfLevel: z.int().check(z.minimum(1), z.maximum(MAX_NQF_LEVEL)),
  creditsRequired: z.int().check(z.minimum(1), z.maximum(MAX_CREDITS)),
  wilHoursRequired: z.int().check(z.minimum(0), z.maximum(MAX_WIL_HOURS)),
});

export const cohortInputSchema = z.object({
  id: idSchema,
  programmeId: idSchema,
  name: nameSchema,
});

export type ProgrammeInput = z.infer<typeof programmeInputSchema>;
