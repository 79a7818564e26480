import * as z from 'zod/mini';
import { calendarDateSchema, idSchema, nameSchema, reasonSchema } from '@/domain/common/schemas';
import { mediaReferencesSchema } from '@/domain/media/schemas';

export const MAX_DOCUMENT_TYPE_COUNT = 50;
const MAX_VALIDITY_MONTHS = 120;

export const documentTypeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  required: z.boolean(),
  validityMonths: z.nullable(z.int().check(z.minimum(1), z.maximum(MAX_VALIDITY_MONTHS))),
});

export const documentUploadSchema = z.object({
  id: idSchema,
  enrolmentId: idSchema,
  typeId: idSchema,
  media: mediaReferencesSchema,
});

export const verificationSchema = z.object({
  documentId: idSchema,
  expiresOn: z.nullable(calendarDateSchema),
});

export const rejectionSchema = z.object({ documentId: idSchema, note: reasonSchema });
