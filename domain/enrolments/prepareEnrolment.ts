import type { CommandContext } from '@/domain/commands/types';
import { AppError } from '@/domain/common/errors';
import { createId } from '@/domain/common/random';
import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import { setDocument, updateDocument } from '@/domain/database/writes';
import { buildLearnerEnrolmentsQuery } from '@/domain/home/queries';
import { createMentorshipWrite } from '@/domain/logbook/mentorships';
import { assertUserActive } from '@/domain/people/guards';
import type { Changes } from '@/domain/people/mergeOutcomes';
import type { User } from '@/domain/people/types';
import type { Cohort } from '@/domain/programmes/types';
import { createEmptySummary } from '@/domain/progress/summaries';
import { createEnrolment } from './createEnrolment';
import {
  createEnrolmentAuditEntry,
  getEnrolmentAuditDetails,
  getLearnerAccessFields,
} from './enrolmentWrites';
import { resolveMentors } from './mentors';
import type { NewEnrolmentInput } from './schemas';
import { isEnrolmentOpen } from './statusRules';
import type { Enrolment } from './types';

export interface EnrolmentTerms extends Pick<
  Enrolment,
  'startDate' | 'endDate' | 'workplace' | 'mentors'
> {
  cohort: Cohort;
}

/** Returns a cohort whose programme accepts new enrolments. */
export async function requireEnrollableCohort(
  reader: DocumentReader,
  cohortId: string,
): Promise<Cohort> {
  const cohort = await requireDocument(reader, 'cohorts', cohortId);
  const programme = await requireDocument(reader, 'programmes', cohort.programmeId);
  if (programme.archived) {
    throw new AppError('programmes.archived', `programmeId ${programme.id} is archived`);
  }
  return cohort;
}

export async function resolveEnrolmentTerms(
  reader: DocumentReader,
  { cohortId, mentorIds, ...fields }: NewEnrolmentInput,
): Promise<EnrolmentTerms> {
  const [cohort, mentors] = await Promise.all([
    requireEnrollableCohort(reader, cohortId),
    resolveMentors(reader, mentorIds),
  ]);
  return { ...fields, cohort, mentors };
}

/** enrolments are all of the user's stored enrolments. */
export function assertCanEnrol(user: User, programmeId: string, enrolments: Enrolment[]): void {
  assertUserActive(user);
  if (user.role !== 'learner') {
    throw new AppError('enrolments.not_learner', `userId ${user.id} has role ${user.role}`);
  }
  if (enrolments.filter(isEnrolmentOpen).some((open) => open.programmeId === programmeId)) {
    throw new AppError(
      'enrolments.already_enrolled',
      `userId ${user.id} has an open enrolment in programmeId ${programmeId}`,
    );
  }
}

/** learner may be a user whom an earlier write of the same command creates. */
export async function prepareEnrolment(
  learner: User,
  terms: EnrolmentTerms,
  { random, reader }: CommandContext,
): Promise<Changes & { enrolment: Enrolment }> {
  const enrolments = await reader.listDocuments(buildLearnerEnrolmentsQuery(learner.id));
  assertCanEnrol(learner, terms.cohort.programmeId, enrolments);
  const enrolment = createEnrolment({ ...terms, id: createId(random), learner });
  const mentorshipWrites = await Promise.all(
    enrolment.mentorIds.map((mentorId) => createMentorshipWrite(reader, mentorId, enrolment)),
  );
  const details = getEnrolmentAuditDetails(enrolment);
  return {
    enrolment,
    writes: [
      setDocument('enrolments', enrolment),
      setDocument('progressSummaries', createEmptySummary(enrolment)),
      updateDocument('users', learner.id, getLearnerAccessFields([...enrolments, enrolment])),
      ...mentorshipWrites,
    ],
    auditEntries: [createEnrolmentAuditEntry('enrolments.created', enrolment, details)],
  };
}
