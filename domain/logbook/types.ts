import type { CalendarDate, ClockTime, Timestamp } from '@/domain/common/time';
import type { TrainingRecord } from '@/domain/common/types';

/** A draft exists only on the learner's phone. */
export type LogEntryStatus = 'draft' | 'pending' | 'approved' | 'rejected';

export interface LogEntry extends TrainingRecord {
  date: CalendarDate;
  startTime: ClockTime;
  endTime: ClockTime;
  breakMinutes: number;
  /** From startTime to endTime, less breakMinutes. */
  minutes: number;
  task: string;
  workplace: string;
  moduleId: string | null;
  moduleTitle: string | null;
  mentorId: string;
  mentorName: string;
  status: Exclude<LogEntryStatus, 'draft'>;
  /** The mentor's reason for a rejection. */
  reason: string | null;
  submittedAt: Timestamp;
  /** When the mentor approved or rejected the entry. */
  signedAt: Timestamp | null;
}

/** All that a mentor may know of an apprentice. The document id is `${mentorId}_${enrolmentId}`. */
export interface Mentorship extends TrainingRecord {
  mentorId: string;
  approvedMinutes: number;
}
