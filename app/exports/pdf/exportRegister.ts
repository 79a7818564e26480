import { removeDuplicates, sumBy } from '@/domain/common/arrays';
import { AppError } from '@/domain/common/errors';
import { requireDocument } from '@/domain/database/reader';
import type { DateRange } from '@/domain/exports/dateRanges';
import { buildRegisterMarksQuery, buildRegisterSessionsQuery } from '@/domain/exports/queries';
import type { ShareableFile } from '@/services/sharing/SharingService';
import type { ExportContext } from '../ExportTask';
import { englishFormatters } from '../exportText';
import { readRecords } from '../readRecords';
import { createPdf } from './createPdf';
import { renderRegisterTables } from './registerTables';

const { formatDate } = englishFormatters;

/** A facilitator's register holds only the sessions that they facilitate. */
export async function exportRegister(
  cohortId: string,
  { fromDate, toDate }: DateRange,
  context: ExportContext,
): Promise<ShareableFile> {
  const { user, reader } = context;
  const facilitatorId = user.role === 'facilitator' ? user.id : null;
  const filter = { cohortId, facilitatorId, fromDate, toDate };
  const [provider, cohort, sessions] = await Promise.all([
    requireDocument(reader, 'providers', user.providerId),
    requireDocument(reader, 'cohorts', cohortId),
    reader.listDocuments(buildRegisterSessionsQuery(filter)),
  ]);
  if (sessions.length === 0) {
    throw new AppError(
      'exports.no_sessions',
      `cohortId ${cohortId} has no sessions from ${fromDate} to ${toDate}`,
    );
  }
  const records = await readRecords(buildRegisterMarksQuery(filter), context);
  return createPdf(
    {
      title: 'Attendance register',
      subject: cohort.name,
      provider,
      details: [
        ['Qualification', cohort.programmeTitle],
        ['Dates', `${formatDate(fromDate)} – ${formatDate(toDate)}`],
        [
          'Sessions included',
          facilitatorId ? `Only those of ${user.fullName}` : 'All facilitators',
        ],
        ['Key', 'P present · A absent · L late · E excused'],
      ],
      figures: [
        ['Registers taken', removeDuplicates(records.map((record) => record.sessionId)).length],
        ['Learners', removeDuplicates(records.map((record) => record.enrolmentId)).length],
        ['Edits after submission', sumBy(records, (record) => record.edits.length)],
      ],
      body: renderRegisterTables(sessions, records, cohort.name),
    },
    context,
  );
}
