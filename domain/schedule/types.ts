import type { Timestamp } from '@/domain/common/time';
import type { ProviderDocument } from '@/domain/common/types';

export const SESSION_TYPES = ['class', 'practical', 'assessment'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export interface Session extends ProviderDocument {
  programmeId: string;
  cohortId: string;
  cohortName: string;
  moduleId: string | null;
  title: string;
  type: SessionType;
  start: Timestamp;
  end: Timestamp;
  venue: string;
  facilitatorId: string;
  facilitatorName: string;
  cancelled: boolean;
  /** `incomplete`: submitted, but a learner on the roster has no mark. */
  registerStatus: 'not_taken' | 'incomplete' | 'submitted';
}
