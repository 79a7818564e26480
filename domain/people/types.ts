import type { Timestamp } from '@/domain/common/time';
import type { ProviderDocument } from '@/domain/common/types';

export const ROLES = ['learner', 'facilitator', 'assessor', 'mentor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/**
 * Work on Firebase Auth or SMTP that has not succeeded yet. `sync_pending`: the Auth account's claims
 * are out of date. `invitation_pending`: an invitation is due too. `email_in_use`: Auth refused the
 * email address, because another Auth account has it.
 */
export const INCOMPLETE_ACCOUNT_STATUSES = [
  'sync_pending',
  'invitation_pending',
  'email_in_use',
] as const;
export type AccountStatus = 'ready' | (typeof INCOMPLETE_ACCOUNT_STATUSES)[number];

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
  accountStatus: AccountStatus;
  /** When the SMTP server accepted the latest invitation. */
  invitedAt: Timestamp | null;
  mfaEnrolled: boolean;
  /** Epoch seconds, the unit of a token's `auth_time`. Earlier sign-ins are refused. */
  mfaResetAt: number | null;
  /** An assessor's registration number. */
  registrationNumber: string | null;
  /** Programmes of a learner's enrolments. The security rules grant content by this list. */
  programmeIds: string[];
  /** Cohorts that a learner is enrolled in, or in which a facilitator has sessions. */
  cohortIds: string[];
  /** True for a deactivated mentor to whom pending log entries are still addressed. */
  hasEntriesToReassign: boolean;
  searchPrefixes: string[];
}

/** The document id is the user's id. Separate from User, because rules cannot hide a field. */
export interface UserIdentity extends ProviderDocument {
  identityNumber: string;
}
