import type { AttendanceRecord } from '@/domain/attendance/types';
import type { AuditEvent, AuditHead, PendingAuditEvent } from '@/domain/audit/types';
import type { CommandReceipt } from '@/domain/commands/types';
import type { Statement } from '@/domain/credentials/types';
import type { DocumentType, LearnerDocument } from '@/domain/documents/types';
import type { Enrolment } from '@/domain/enrolments/types';
import type { Lesson, LessonProgress, Module } from '@/domain/learning/types';
import type { LogEntry, Mentorship } from '@/domain/logbook/types';
import type { MediaUpload } from '@/domain/media/types';
import type { Notification } from '@/domain/notifications/types';
import type { Provider, User, UserIdentity } from '@/domain/people/types';
import type { Evidence } from '@/domain/portfolio/types';
import type { Cohort, Programme } from '@/domain/programmes/types';
import type { ProgressSummary } from '@/domain/progress/types';
import type { ModuleResult } from '@/domain/results/types';
import type { Session } from '@/domain/schedule/types';
import type { UserSettings } from '@/domain/settings/types';

interface DocumentByCollection {
  attendanceRecords: AttendanceRecord;
  auditEvents: AuditEvent;
  auditHeads: AuditHead;
  cohorts: Cohort;
  commandReceipts: CommandReceipt;
  documentTypes: DocumentType;
  enrolments: Enrolment;
  evidence: Evidence;
  learnerDocuments: LearnerDocument;
  lessonProgress: LessonProgress;
  lessons: Lesson;
  logEntries: LogEntry;
  mediaUploads: MediaUpload;
  mentorships: Mentorship;
  moduleResults: ModuleResult;
  modules: Module;
  notifications: Notification;
  pendingAuditEvents: PendingAuditEvent;
  programmes: Programme;
  progressSummaries: ProgressSummary;
  providers: Provider;
  sessions: Session;
  statements: Statement;
  userIdentities: UserIdentity;
  users: User;
  userSettings: UserSettings;
}

export type CollectionName = keyof DocumentByCollection;
export type DocumentOf<Collection extends CollectionName> = DocumentByCollection[Collection];
