import { buildCohortEnrolmentsQuery } from '@/domain/enrolments/queries';
import { buildLogEntriesQuery } from '@/domain/logbook/queries';
import type { LogEntry } from '@/domain/logbook/types';
import type { Cohort } from '@/domain/programmes/types';
import type { ShareableFile } from '@/services/sharing/SharingService';
import { translateToEnglish } from '../exportText';
import { readRecordPages } from '../readRecords';
import { createCsv, formatDateTimeCell, type CsvColumn, type CsvExportContext } from './createCsv';

const COLUMNS: CsvColumn<LogEntry>[] = [
  ['Learner', (entry) => entry.learnerName],
  ['Date', (entry) => entry.date],
  ['Start', (entry) => entry.startTime],
  ['End', (entry) => entry.endTime],
  ['Break minutes', (entry) => entry.breakMinutes],
  ['Minutes worked', (entry) => entry.minutes],
  ['Task', (entry) => entry.task],
  ['Module', (entry) => entry.moduleTitle],
  ['Workplace', (entry) => entry.workplace],
  ['Mentor', (entry) => entry.mentorName],
  ['Status', (entry) => translateToEnglish(`logbook.statuses.${entry.status}`)],
  ['Signed at', (entry) => entry.signedAt && formatDateTimeCell(entry.signedAt)],
  ['Reason for rejection', (entry) => entry.reason],
  ['Enrolment reference', (entry) => entry.enrolmentId],
];

export async function exportCohortHours(
  cohort: Cohort,
  context: CsvExportContext,
): Promise<ShareableFile> {
  const enrolments = await context.reader.listDocuments(
    buildCohortEnrolmentsQuery({ cohortId: cohort.id }),
  );
  const queries = enrolments.map((enrolment) => buildLogEntriesQuery(enrolment));
  const pages = readRecordPages(queries, context);
  return createCsv({ title: `Hours ${cohort.name}`, columns: COLUMNS, pages }, context);
}
