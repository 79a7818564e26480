import type { AttendanceRecord } from '@/domain/attendance/types';
import { buildCohortMarksQuery } from '@/domain/exports/queries';
import type { Cohort } from '@/domain/programmes/types';
import type { ShareableFile } from '@/services/sharing/SharingService';
import { describeStatusChange, translateToEnglish } from '../exportText';
import { readRecordPages } from '../readRecords';
import { createCsv, formatDateTimeCell, type CsvColumn, type CsvExportContext } from './createCsv';

function describeEdits({ edits }: AttendanceRecord): string {
  return edits
    .map(
      (edit) =>
        `${describeStatusChange(edit)} (${edit.editedByName}, ${formatDateTimeCell(edit.editedAt)}): ${edit.reason}`,
    )
    .join(' | ');
}

const COLUMNS: CsvColumn<AttendanceRecord>[] = [
  ['Session start', (record) => formatDateTimeCell(record.sessionStart)],
  ['Session', (record) => record.sessionTitle],
  ['Type', (record) => translateToEnglish(`schedule.types.${record.sessionType}`)],
  ['Learner', (record) => record.learnerName],
  ['Status', (record) => translateToEnglish(`attendance.statuses.${record.status}`)],
  ['Marked by', (record) => record.markedByName],
  ['Marked at', (record) => formatDateTimeCell(record.markedAt)],
  ['Edits', describeEdits],
  ['Enrolment reference', (record) => record.enrolmentId],
];

export function exportCohortAttendance(
  cohort: Cohort,
  context: CsvExportContext,
): Promise<ShareableFile> {
  const pages = readRecordPages([buildCohortMarksQuery(cohort.id)], context);
  return createCsv({ title: `Attendance ${cohort.name}`, columns: COLUMNS, pages }, context);
}
