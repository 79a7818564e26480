import { calculateAttendance } from '@/domain/attendance/calculateAttendance';
import { splitIntoBatches } from '@/domain/common/arrays';
import { getCalendarDate, MINUTES_PER_HOUR, type CalendarDate } from '@/domain/common/time';
import { requireDocument } from '@/domain/database/reader';
import {
  buildCohortSummariesQuery,
  buildIdentitiesQuery,
  MAX_IN_FILTER_LENGTH,
} from '@/domain/exports/queries';
import { calculateCompletion } from '@/domain/learning/completion';
import type { Provider } from '@/domain/people/types';
import type { Cohort, Programme } from '@/domain/programmes/types';
import type { ProgressSummary } from '@/domain/progress/types';
import { listUnverifiedDocumentNames } from '@/domain/results/checklist';
import { calculateCreditsEarned } from '@/domain/results/credits';
import type { ShareableFile } from '@/services/sharing/SharingService';
import { englishFormatters, translateToEnglish } from '../exportText';
import { readRecordPages } from '../readRecords';
import { createCsv, type CsvColumn, type CsvExportContext } from './createCsv';

type ProgressRow = ProgressSummary & { identityNumber: string | null };

const { formatPercent } = englishFormatters;

function formatAttendance({ attendance }: ProgressRow): string | null {
  const { percent } = calculateAttendance(attendance);
  return percent === null ? null : formatPercent(percent, 1);
}

function createColumns(
  provider: Provider,
  programme: Programme,
  today: CalendarDate,
): CsvColumn<ProgressRow>[] {
  function formatCompletion({ completedLessonIds }: ProgressRow): string {
    const { percent } = calculateCompletion(
      programme.publishedLessonIds,
      new Set(completedLessonIds),
    );
    return formatPercent(percent);
  }

  return [
    ['Learner', (row) => row.learnerName],
    ['ID or passport number', (row) => row.identityNumber],
    ['Qualification', () => programme.title],
    ['Cohort', (row) => row.cohortName],
    ['Status', (row) => translateToEnglish(`enrolments.statuses.${row.enrolmentStatus}`)],
    ['Start date', (row) => row.startDate],
    ['End date', (row) => row.endDate],
    ['Lessons completed', formatCompletion],
    ['Credits earned', (row) => calculateCreditsEarned(Object.values(row.resultsByModuleId))],
    ['Credits required', () => programme.creditsRequired],
    ['Present', (row) => row.attendance.presentCount],
    ['Late', (row) => row.attendance.lateCount],
    ['Absent', (row) => row.attendance.absentCount],
    ['Excused', (row) => row.attendance.excusedCount],
    ['Attendance', formatAttendance],
    ['At risk', (row) => (row.isAtRisk ? 'Yes' : 'No')],
    ['Whole hours approved', (row) => Math.floor(row.approvedMinutes / MINUTES_PER_HOUR)],
    ['Hours required', () => programme.wilHoursRequired],
    ['Minutes approved', (row) => row.approvedMinutes],
    ['Minutes pending', (row) => row.pendingMinutes],
    [
      'Documents not verified',
      (row) => listUnverifiedDocumentNames(row, provider, today).join(' | '),
    ],
    ['Enrolment reference', (row) => row.enrolmentId],
  ];
}

async function* readProgressRows(
  cohortId: string,
  context: CsvExportContext,
): AsyncGenerator<ProgressRow[]> {
  for await (const summaries of readRecordPages([buildCohortSummariesQuery(cohortId)], context)) {
    for (const batch of splitIntoBatches(summaries, MAX_IN_FILTER_LENGTH)) {
      const learnerIds = batch.map((summary) => summary.learnerId);
      const identities = await context.reader.listDocuments(buildIdentitiesQuery(learnerIds));
      yield batch.map((summary) => ({
        ...summary,
        identityNumber:
          identities.find(({ id }) => id === summary.learnerId)?.identityNumber ?? null,
      }));
    }
  }
}

export async function exportCohortProgress(
  cohort: Cohort,
  context: CsvExportContext,
): Promise<ShareableFile> {
  const [provider, programme] = await Promise.all([
    requireDocument(context.reader, 'providers', cohort.providerId),
    requireDocument(context.reader, 'programmes', cohort.programmeId),
  ]);
  const columns = createColumns(provider, programme, getCalendarDate(context.now));
  const pages = readProgressRows(cohort.id, context);
  return createCsv({ title: `Progress ${cohort.name}`, columns, pages }, context);
}
