import type { Timestamp } from '@/domain/common/time';
import type { TrainingRecord } from '@/domain/common/types';
import type { SessionType } from '@/domain/schedule/types';

export const ATTENDANCE_STATUSES = ['present', 'absent', 'late', 'excused'] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export interface AttendanceCounts {
  presentCount: number;
  lateCount: number;
  absentCount: number;
  excusedCount: number;
}

/** The document id is `${sessionId}_${enrolmentId}`. */
export interface AttendanceRecord extends TrainingRecord {
  sessionId: string;
  sessionTitle: string;
  sessionType: SessionType;
  sessionStart: Timestamp;
  cohortId: string;
  facilitatorId: string;
  status: AttendanceStatus;
  markedBy: string;
  markedAt: Timestamp;
  editReason: string | null;
}
