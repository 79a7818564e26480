import { countStatuses } from './counts';
import type { RegisterEntry } from './registerEntries';
import type { Mark, MarkChange } from './schemas';
import { ATTENDANCE_STATUSES, type AttendanceCounts, type AttendanceStatus } from './types';

export type StatusByEnrolmentId = Partial<Record<string, AttendanceStatus>>;

/** One learner on the register, as the phone knows them. */
export interface RegisterLearner {
  enrolmentId: string;
  learnerName: string;
  /** The locked status: on the server, or waiting to sync. */
  savedStatus: AttendanceStatus | null;
  /** The status in a register that the server refused. */
  refusedStatus: AttendanceStatus | null;
  editReason: string | null;
}

export interface QueuedMarks {
  /** Oldest first. */
  waitingMarks: Mark[];
  refusedMarks: Mark[];
}

function indexMarks(marks: Mark[]): StatusByEnrolmentId {
  return Object.fromEntries(marks.map(({ enrolmentId, status }) => [enrolmentId, status]));
}

export function listRegisterLearners(
  entries: RegisterEntry[],
  { waitingMarks, refusedMarks }: QueuedMarks,
): RegisterLearner[] {
  const waitingStatuses = indexMarks(waitingMarks);
  const refusedStatuses = indexMarks(refusedMarks);
  return entries.map(({ enrolmentId, learnerName, record }) => ({
    enrolmentId,
    learnerName,
    savedStatus: waitingStatuses[enrolmentId] ?? record?.status ?? null,
    refusedStatus: refusedStatuses[enrolmentId] ?? null,
    editReason: waitingStatuses[enrolmentId] ? null : (record?.editReason ?? null),
  }));
}

export function getCurrentStatus(
  learner: RegisterLearner,
  draft: StatusByEnrolmentId,
): AttendanceStatus | null {
  return draft[learner.enrolmentId] ?? learner.refusedStatus ?? learner.savedStatus;
}

export function getNextStatus(status: AttendanceStatus | null): AttendanceStatus {
  return (status && ATTENDANCE_STATUSES[ATTENDANCE_STATUSES.indexOf(status) + 1]) ?? 'present';
}

export function listUnmarkedLearners(
  learners: RegisterLearner[],
  draft: StatusByEnrolmentId,
): RegisterLearner[] {
  return learners.filter((learner) => getCurrentStatus(learner, draft) === null);
}

export function countCurrentStatuses(
  learners: RegisterLearner[],
  draft: StatusByEnrolmentId,
): AttendanceCounts {
  return countStatuses(learners.map((learner) => ({ status: getCurrentStatus(learner, draft) })));
}

/** Returns the marks that differ from the saved ones. */
export function listMarkChanges(
  learners: RegisterLearner[],
  draft: StatusByEnrolmentId,
): MarkChange[] {
  return learners.flatMap((learner) => {
    const status = getCurrentStatus(learner, draft);
    return status && status !== learner.savedStatus
      ? [{ enrolmentId: learner.enrolmentId, previousStatus: learner.savedStatus, status }]
      : [];
  });
}

export function isReasonRequired(learners: RegisterLearner[], draft: StatusByEnrolmentId): boolean {
  return listMarkChanges(learners, draft).some((change) => change.previousStatus !== null);
}
