import type { AttendanceCounts } from '@/domain/attendance/types';
import type { TrainingRecord } from '@/domain/common/types';
import type { DocumentSummary } from '@/domain/documents/types';
import type { Enrolment, EnrolmentStatus } from '@/domain/enrolments/types';
import type { EvidenceSummary } from '@/domain/portfolio/types';
import type { ResultSummary } from '@/domain/results/types';

/** The fields of a summary that are copied from its enrolment. */
export interface EnrolmentFields
  extends
    TrainingRecord,
    Pick<
      Enrolment,
      'programmeId' | 'cohortId' | 'cohortName' | 'startDate' | 'endDate' | 'searchPrefixes'
    > {
  enrolmentStatus: EnrolmentStatus;
}

/** One enrolment's totals, kept by the server. The document id is the enrolment's id. */
export interface ProgressSummary extends EnrolmentFields {
  attendance: AttendanceCounts;
  /** Derived from attendance and stored, so that a query can filter and sort by it. */
  isAtRisk: boolean;
  approvedMinutes: number;
  /** Leaves out entries without a module. */
  approvedMinutesByModuleId: Record<string, number>;
  pendingMinutes: number;
  /** The entries in pendingMinutes, so that the app does not add a queued copy of one again. */
  pendingLogEntryIds: string[];
  completedLessonIds: string[];
  evidenceByItemId: Record<string, EvidenceSummary>;
  documentsByTypeId: Record<string, DocumentSummary>;
  resultsByModuleId: Record<string, ResultSummary>;
}
