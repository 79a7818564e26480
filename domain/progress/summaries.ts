import type { TrainingRecord } from '@/domain/common/types';
import type { Enrolment } from '@/domain/enrolments/types';
import type { EnrolmentFields, ProgressSummary } from './types';

/** Returns the fields that tie a training record to enrolment. */
export function getTrainingRecordFields(enrolment: Enrolment): Omit<TrainingRecord, 'id'> {
  const { id, providerId, learnerId, learnerName } = enrolment;
  return { providerId, enrolmentId: id, learnerId, learnerName };
}

/** A command that changes an enrolment writes these fields to its summary. */
export function getEnrolmentFields(enrolment: Enrolment): EnrolmentFields {
  return {
    ...getTrainingRecordFields(enrolment),
    id: enrolment.id,
    programmeId: enrolment.programmeId,
    cohortId: enrolment.cohortId,
    cohortName: enrolment.cohortName,
    startDate: enrolment.startDate,
    endDate: enrolment.endDate,
    searchPrefixes: enrolment.searchPrefixes,
    enrolmentStatus: enrolment.status,
  };
}

export function createEmptySummary(enrolment: Enrolment): ProgressSummary {
  return {
    ...getEnrolmentFields(enrolment),
    attendance: { presentCount: 0, lateCount: 0, absentCount: 0, excusedCount: 0 },
    isAtRisk: false,
    approvedMinutes: 0,
    approvedMinutesByModuleId: {},
    pendingMinutes: 0,
    pendingLogEntryIds: [],
    completedLessonIds: [],
    evidenceByItemId: {},
    documentsByTypeId: {},
    resultsByModuleId: {},
  };
}
