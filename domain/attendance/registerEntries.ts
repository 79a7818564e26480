import { normalizeSearchText } from '@/domain/common/search';
import type { TrainingRecord } from '@/domain/common/types';
import type { Enrolment } from '@/domain/enrolments/types';
import { getTrainingRecordFields } from '@/domain/progress/summaries';
import type { Session } from '@/domain/schedule/types';
import { selectRoster } from './roster';
import type { AttendanceRecord } from './types';

/** One learner on a register. record is null until the learner is marked. */
export interface RegisterEntry extends Omit<TrainingRecord, 'id'> {
  record: AttendanceRecord | null;
}

function compareLearnerNames(left: RegisterEntry, right: RegisterEntry): number {
  return normalizeSearchText(left.learnerName) < normalizeSearchText(right.learnerName) ? -1 : 1;
}

/**
 * Returns the roster by name, learners without a record first. A learner with a record stays on it
 * after a backdated enrolment change.
 */
export function listRegisterEntries(
  session: Session,
  enrolments: Enrolment[],
  records: AttendanceRecord[],
): RegisterEntry[] {
  const markedEntries = records.map((record) => {
    const { providerId, enrolmentId, learnerId, learnerName } = record;
    return { providerId, enrolmentId, learnerId, learnerName, record };
  });
  const markedEnrolmentIds = new Set(records.map((record) => record.enrolmentId));
  const unmarkedEntries = selectRoster(enrolments, session)
    .filter((enrolment) => !markedEnrolmentIds.has(enrolment.id))
    .map((enrolment) => ({ ...getTrainingRecordFields(enrolment), record: null }));
  return [...unmarkedEntries.sort(compareLearnerNames), ...markedEntries.sort(compareLearnerNames)];
}
