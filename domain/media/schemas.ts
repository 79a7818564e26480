import * as z from 'zod/mini';
import { createRequiredTextSchema, idSchema } from '@/domain/common/schemas';
import { MAX_FILE_COUNT, MAX_FILE_NAME_LENGTH } from './limits';

// Above MAX_FILE_COUNT, so that one file too many gets the error that names the limit.
const MAX_REFERENCE_COUNT = 2 * MAX_FILE_COUNT;

const mediaReferenceSchema = z.object({ key: idSchema, thumbnailKey: z.nullable(idSchema) });
export type MediaReference = z.infer<typeof mediaReferenceSchema>;

/** The `media` field of a command that attaches uploads. */
export const mediaReferencesSchema = z
  .array(mediaReferenceSchema)
  .check(z.maxLength(MAX_REFERENCE_COUNT));

export const newUploadSchema = z.object({
  name: createRequiredTextSchema(MAX_FILE_NAME_LENGTH),
  sizeBytes: z.int().check(z.minimum(0)),
});

export const chunkPositionSchema = z.object({
  key: idSchema,
  offset: z.int().check(z.minimum(0)),
});
