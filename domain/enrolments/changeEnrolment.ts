import { defineCommand } from '@/domain/commands/defineCommand';
import { removeDuplicates } from '@/domain/common/arrays';
import { AppError } from '@/domain/common/errors';
import { getCalendarDate } from '@/domain/common/time';
import { requireDocument } from '@/domain/database/reader';
import { updateDocument } from '@/domain/database/writes';
import { buildLearnerEnrolmentsQuery } from '@/domain/home/queries';
import {
  createEnrolmentAuditEntry,
  createEnrolmentWrites,
  getLearnerAccessFields,
} from './enrolmentWrites';
import { assertCanEnrol } from './prepareEnrolment';
import { cohortChangeSchema, statusChangeSchema } from './schemas';
import { appendChange, isEnrolmentOpen, NEXT_STATUSES } from './statusRules';
import type { Enrolment } from './types';

/** Suspends, resumes, completes, withdraws or reopens an enrolment. */
export const changeEnrolmentStatus = defineCommand({
  roles: ['admin'],
  inputSchema: statusChangeSchema,
  async execute({ enrolmentId, status, date, reason }, { now, reader }) {
    const enrolment = await requireDocument(reader, 'enrolments', enrolmentId);
    const { learnerId, programmeId, cohortId } = enrolment;
    if (!NEXT_STATUSES[enrolment.status].includes(status)) {
      throw new AppError('common.conflict', `status ${enrolment.status} cannot become ${status}`);
    }
    if (!isEnrolmentOpen(enrolment)) {
      const learner = await requireDocument(reader, 'users', learnerId);
      const enrolments = await reader.listDocuments(buildLearnerEnrolmentsQuery(learnerId));
      assertCanEnrol(learner, programmeId, enrolments);
    }
    const changes = appendChange(enrolment, { date, status, cohortId }, getCalendarDate(now));
    return {
      writes: createEnrolmentWrites({ ...enrolment, status, changes }),
      auditEntries: [
        createEnrolmentAuditEntry(`enrolments.status_${status}`, enrolment, { date }, reason),
      ],
    };
  },
});

/** Moves an open enrolment to another cohort of its programme. Its records and totals move with it. */
export const changeEnrolmentCohort = defineCommand({
  roles: ['admin'],
  inputSchema: cohortChangeSchema,
  async execute({ enrolmentId, cohortId, date, reason }, { now, reader }) {
    const enrolment = await requireDocument(reader, 'enrolments', enrolmentId);
    const cohort = await requireDocument(reader, 'cohorts', cohortId);
    const { learnerId, programmeId, status } = enrolment;
    if (!isEnrolmentOpen(enrolment)) {
      throw new AppError('common.conflict', `enrolmentId ${enrolmentId} has status ${status}`);
    }
    if (cohort.programmeId !== programmeId || cohortId === enrolment.cohortId) {
      throw new AppError(
        'enrolments.invalid_cohort',
        `cohortId ${cohortId} is not another cohort of programmeId ${programmeId}`,
      );
    }
    const movedEnrolment: Enrolment = {
      ...enrolment,
      cohortId,
      cohortName: cohort.name,
      cohortIds: removeDuplicates([...enrolment.cohortIds, cohortId]),
      changes: appendChange(enrolment, { date, status, cohortId }, getCalendarDate(now)),
    };
    const enrolments = await reader.listDocuments(buildLearnerEnrolmentsQuery(learnerId));
    const otherEnrolments = enrolments.filter(({ id }) => id !== enrolmentId);
    const accessFields = getLearnerAccessFields([...otherEnrolments, movedEnrolment]);
    const details = { date, cohortName: cohort.name, previousCohortName: enrolment.cohortName };
    return {
      writes: [
        ...createEnrolmentWrites(movedEnrolment),
        updateDocument('users', learnerId, accessFields),
      ],
      auditEntries: [
        createEnrolmentAuditEntry('enrolments.cohort_changed', enrolment, details, reason),
      ],
    };
  },
});
