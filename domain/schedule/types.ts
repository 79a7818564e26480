import type { AttendanceCounts } from '@/domain/attendance/types';
import type { Timestamp } from '@/domain/common/time';
import type { ProviderDocument } from '@/domain/common/types';

export const SESSION_TYPES = ['class', 'practical', 'assessment'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export interface RegisterFields {
  /** `incomplete`: submitted, but a learner on the roster has no mark. */
  registerStatus: 'not_taken' | 'incomplete' | 'submitted';
  /** When the server last kept its register over a different copy. Null once dismissed. */
  registerConflictAt: Timestamp | null;
  attendance: AttendanceCounts;
}

export interface Session extends ProviderDocument, RegisterFields {
  programmeId: string;
  cohortId: string;
  cohortName: string;
  moduleId: string | null;
  moduleTitle: string | null;
  /** Shared by the sessions of one weekly repeat. */
  seriesId: string | null;
  title: string;
  type: SessionType;
  start: Timestamp;
  end: Timestamp;
  venue: string;
  facilitatorId: string;
  facilitatorName: string;
  cancelled: boolean;
  cancellationReason: string | null;
}
