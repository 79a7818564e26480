import { createSearchPrefixes } from '@/domain/common/search';
import type { User } from './types';

export function createUser(
  fields: Pick<User, 'id' | 'providerId' | 'role' | 'fullName' | 'email'>,
): User {
  return {
    ...fields,
    authSubject: fields.id,
    active: true,
    accountStatus: 'ready',
    invitedAt: null,
    mfaEnrolled: false,
    mfaResetAt: null,
    registrationNumber: null,
    programmeIds: [],
    cohortIds: [],
    hasEntriesToReassign: false,
    searchPrefixes: createSearchPrefixes(fields.fullName, fields.email),
  };
}
