import type { ProviderDocument } from '@/domain/common/types';

export const ROLES = ['learner', 'facilitator', 'assessor', 'mentor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The document id equals providerId. */
export interface Provider extends ProviderDocument {
  name: string;
  accreditationNo: string;
  /** Copied from `documentTypes`, so that Home lists outstanding documents with one read. */
  requiredDocumentTypes: { id: string; name: string }[];
}

/** The document id is the Firebase Auth uid. */
export interface User extends ProviderDocument {
  authSubject: string;
  role: Role;
  fullName: string;
  email: string;
  active: boolean;
  mfaEnrolled: boolean;
  /** Epoch seconds, the unit of a token's `auth_time`. Earlier sign-ins are refused. */
  mfaResetAt: number | null;
  /** An assessor's registration number. */
  registrationNumber: string | null;
  /** Programmes of a learner's enrolments. The security rules grant content by this list. */
  programmeIds: string[];
  /** Cohorts that a learner is enrolled in, or in which a facilitator has sessions. */
  cohortIds: string[];
  searchPrefixes: string[];
}

/** The document id is the user's id. Separate from User, because rules cannot hide a field. */
export interface UserIdentity extends ProviderDocument {
  identityNumber: string;
}
