import * as z from 'zod/mini';
import { MAX_MODULES_PER_PROGRAMME, moduleFieldsSchema } from '@/domain/authoring/schemas';
import { calendarDateSchema, emailSchema, idSchema, nameSchema } from '@/domain/common/schemas';
import { dateOrderCheck } from '@/domain/enrolments/schemas';
import { IDENTITY_NUMBER_PATTERN } from '@/domain/people/schemas';

/** Each new learner needs an Auth account and an email within the request's timeout. */
export const LEARNER_BATCH_SIZE = 15;
export const MODULE_BATCH_SIZE = MAX_MODULES_PER_PROGRAMME;

const importFileSchema = z.object({
  name: z.string().check(z.maxLength(255)),
  base64Content: z.string(),
});

const importedLearnerSchema = z.object({
  fullName: nameSchema,
  email: emailSchema,
  identityNumber: z.nullable(z.string().check(z.regex(IDENTITY_NUMBER_PATTERN))),
  startDate: z.nullable(calendarDateSchema),
});

const importedModuleSchema = z.omit(moduleFieldsSchema, { tasks: true });

/** startDate applies to the rows that have none. */
export const intakeSchema = z
  .object({ cohortId: idSchema, startDate: calendarDateSchema, endDate: calendarDateSchema })
  .check(dateOrderCheck);

export const learnerPreviewRequestSchema = z.object({
  intake: intakeSchema,
  file: importFileSchema,
});
export const modulePreviewRequestSchema = z.object({
  programmeId: idSchema,
  file: importFileSchema,
});

export const learnerBatchSchema = z.object({
  intake: intakeSchema,
  rows: z.array(z.object({ rowNumber: z.int(), record: importedLearnerSchema })).check(
    z.minLength(1),
    z.maxLength(LEARNER_BATCH_SIZE),
    z.refine((rows) => new Set(rows.map(({ record }) => record.email)).size === rows.length),
  ),
});

export const moduleBatchSchema = z.object({
  programmeId: idSchema,
  rows: z
    .array(z.object({ rowNumber: z.int(), record: importedModuleSchema }))
    .check(z.maxLength(MODULE_BATCH_SIZE)),
});

export type ImportFile = z.infer<typeof importFileSchema>;
export type ImportedLearner = z.infer<typeof importedLearnerSchema>;
export type ImportedModule = z.infer<typeof importedModuleSchema>;
export type Intake = z.infer<typeof intakeSchema>;
