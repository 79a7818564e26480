import * as z from 'zod/mini';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
} from '@/domain/common/schemas';
import { newEnrolmentSchema } from '@/domain/enrolments/schemas';
import { ROLES } from './types';

const MAX_REFERENCE_NUMBER_LENGTH = 40;

/** A South African identity number or a passport number. */
export const IDENTITY_NUMBER_PATTERN = /^[a-z\d][a-z\d/-]{4,19}$/i;

const optionalIdentityNumberSchema = z.string().check(
  z.overwrite((text) => text.replace(/\s/g, '')),
  z.refine(
    (text) => text === '' || IDENTITY_NUMBER_PATTERN.test(text),
    'people.invalid_identity_number',
  ),
);

/** An empty identityNumber or registrationNumber means that the person has none. */
export const personDetailsSchema = z.object({
  fullName: nameSchema,
  email: emailSchema,
  identityNumber: optionalIdentityNumberSchema,
  registrationNumber: createOptionalTextSchema(MAX_REFERENCE_NUMBER_LENGTH),
});

export const invitationSchema = z.object({
  ...personDetailsSchema.shape,
  role: z.enum(ROLES),
  enrolment: z.nullable(newEnrolmentSchema),
});

export const userReferenceSchema = z.object({ userId: idSchema });

export const providerDetailsSchema = z.object({
  name: nameSchema,
  accreditationNo: createRequiredTextSchema(MAX_REFERENCE_NUMBER_LENGTH),
});

export type PersonDetails = z.infer<typeof personDetailsSchema>;
export type InvitationInput = z.infer<typeof invitationSchema>;
