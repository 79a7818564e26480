import { getAuditSubject } from '@/domain/audit/pendingEvents';
import type { AuditEntry } from '@/domain/audit/types';
import { removeDuplicates } from '@/domain/common/arrays';
import { setDocument, updateDocument, type Write } from '@/domain/database/writes';
import type { User } from '@/domain/people/types';
import { getEnrolmentFields } from '@/domain/progress/summaries';
import type { Enrolment } from './types';

/** Closed enrolments count too, so that a learner can still open their records. */
export function getLearnerAccessFields(
  enrolments: Enrolment[],
): Pick<User, 'programmeIds' | 'cohortIds'> {
  return {
    programmeIds: removeDuplicates(enrolments.map((enrolment) => enrolment.programmeId)),
    cohortIds: removeDuplicates(enrolments.map((enrolment) => enrolment.cohortId)),
  };
}

/** Stores a changed enrolment and the copy of its fields in the progress summary. */
export function createEnrolmentWrites(enrolment: Enrolment): Write[] {
  return [
    setDocument('enrolments', enrolment),
    updateDocument('progressSummaries', enrolment.id, getEnrolmentFields(enrolment)),
  ];
}

export function getEnrolmentAuditDetails(enrolment: Enrolment): AuditEntry['details'] {
  const { cohortName, startDate, endDate, workplace, mentors } = enrolment;
  const mentorNames = mentors.map((mentor) => mentor.fullName);
  return { cohortName, startDate, endDate, workplace, mentorNames };
}

export function createEnrolmentAuditEntry(
  action: AuditEntry['action'],
  enrolment: Enrolment,
  details: AuditEntry['details'],
  reason = '',
): AuditEntry {
  return {
    action,
    entity: 'enrolments',
    entityId: enrolment.id,
    label: enrolment.programmeTitle,
    subject: getAuditSubject(enrolment),
    reason: reason || undefined,
    details,
  };
}
