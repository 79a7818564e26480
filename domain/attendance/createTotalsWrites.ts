import { getCalendarDate, getWeekStartDate } from '@/domain/common/time';
import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import { setDocument, updateDocument, type Write } from '@/domain/database/writes';
import type { Session } from '@/domain/schedule/types';
import { calculateAttendance } from './calculateAttendance';
import { applyStatusChanges, EMPTY_COUNTS, type StatusChange } from './counts';

interface EnrolmentStatusChange extends StatusChange {
  enrolmentId: string;
}

async function createSummaryWrite(
  reader: DocumentReader,
  change: EnrolmentStatusChange,
): Promise<Write> {
  const summary = await requireDocument(reader, 'progressSummaries', change.enrolmentId);
  const attendance = applyStatusChanges(summary.attendance, [change]);
  const { isAtRisk } = calculateAttendance(attendance);
  return updateDocument('progressSummaries', summary.id, { attendance, isAtRisk });
}

async function createWeekWrite(
  reader: DocumentReader,
  { providerId, cohortId, start }: Session,
  changes: StatusChange[],
): Promise<Write> {
  const weekStartDate = getWeekStartDate(getCalendarDate(start));
  const id = `${cohortId}_${weekStartDate}`;
  const week = await reader.getDocument('attendanceWeeks', id);
  const attendance = applyStatusChanges(week?.attendance ?? EMPTY_COUNTS, changes);
  return setDocument('attendanceWeeks', { id, providerId, cohortId, weekStartDate, attendance });
}

/** Updates each learner's summary and the cohort's week. changes holds each enrolmentId once. */
export function createTotalsWrites(
  reader: DocumentReader,
  session: Session,
  changes: EnrolmentStatusChange[],
): Promise<Write[]> {
  return Promise.all([
    createWeekWrite(reader, session, changes),
    ...changes.map((change) => createSummaryWrite(reader, change)),
  ]);
}
