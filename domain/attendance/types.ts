import type { CalendarDate, Timestamp } from '@/domain/common/time';
import type { ProviderDocument, TrainingRecord } from '@/domain/common/types';
import type { SessionType } from '@/domain/schedule/types';

/** In the order through which a tap on the register cycles. */
export const ATTENDANCE_STATUSES = ['present', 'absent', 'late', 'excused'] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export interface AttendanceCounts {
  presentCount: number;
  lateCount: number;
  absentCount: number;
  excusedCount: number;
}

/** The fields of an attendance record that are copied from its session. */
export interface RecordSessionFields {
  sessionId: string;
  sessionTitle: string;
  sessionType: SessionType;
  sessionStart: Timestamp;
  cohortId: string;
  facilitatorId: string;
}

/** The document id is `${sessionId}_${enrolmentId}`. */
export interface AttendanceRecord extends TrainingRecord, RecordSessionFields {
  status: AttendanceStatus;
  markedBy: string;
  markedByName: string;
  markedAt: Timestamp;
  /** The reason of the latest edit. */
  editReason: string | null;
  /** Oldest first. */
  edits: AttendanceEdit[];
}

interface AttendanceEdit {
  previousStatus: AttendanceStatus;
  status: AttendanceStatus;
  reason: string;
  editedByName: string;
  editedAt: Timestamp;
}

/** One cohort's totals for one week. The document id is `${cohortId}_${weekStartDate}`. */
export interface AttendanceWeek extends ProviderDocument {
  cohortId: string;
  weekStartDate: CalendarDate;
  attendance: AttendanceCounts;
}
