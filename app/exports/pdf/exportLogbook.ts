import { groupBy, sumBy, type NonEmptyArray } from '@/domain/common/arrays';
import { AppError } from '@/domain/common/errors';
import { createTimestamp } from '@/domain/common/time';
import { requireDocument } from '@/domain/database/reader';
import type { Html } from '@/domain/exports/html';
import { buildLogEntriesQuery } from '@/domain/logbook/queries';
import type { LogEntry } from '@/domain/logbook/types';
import { buildSignedEntriesQuery } from '@/domain/signOff/queries';
import type { ShareableFile } from '@/services/sharing/SharingService';
import type { ExportContext } from '../ExportTask';
import { englishFormatters } from '../exportText';
import { readRecords } from '../readRecords';
import { createPdf, type PdfDocument } from './createPdf';
import { readEnrolmentDetails, type EnrolmentReference } from './readEnrolmentDetails';
import { renderLines, renderTable, type PdfColumn } from './renderTable';

type ModuleEntries = NonEmptyArray<LogEntry>;
type Logbook = Pick<PdfDocument, 'details' | 'figures' | 'notice'> & {
  approvedEntries: LogEntry[];
};

const { formatDate, formatDuration, formatHours, formatNumber, formatTimeRange, formatTimestamp } =
  englishFormatters;

function sumMinutes(entries: LogEntry[]): number {
  return sumBy(entries, (entry) => entry.minutes);
}

function getStartEpochMs({ date, startTime }: LogEntry): number {
  return Date.parse(createTimestamp(date, startTime));
}

function getModuleTitle([firstEntry]: ModuleEntries): string {
  return firstEntry.moduleTitle ?? 'No module';
}

/** By title, with the entries that have no module last. */
function compareModules(left: ModuleEntries, right: ModuleEntries): number {
  return (
    Number(left[0].moduleId === null) - Number(right[0].moduleId === null) ||
    getModuleTitle(left).localeCompare(getModuleTitle(right))
  );
}

const MODULE_COLUMNS: PdfColumn<ModuleEntries>[] = [
  { heading: 'Module', renderCell: getModuleTitle, renderTotal: () => 'Total' },
  {
    heading: 'Entries',
    width: 60,
    align: 'right',
    renderCell: (entries) => entries.length,
    renderTotal: (modules) => modules.flat().length,
  },
  {
    heading: 'Hours',
    width: 70,
    align: 'right',
    renderCell: (entries) => formatDuration(sumMinutes(entries)),
    renderTotal: (modules) => formatDuration(sumMinutes(modules.flat())),
  },
];

const ENTRY_COLUMNS: PdfColumn<LogEntry>[] = [
  {
    heading: 'Date',
    width: 66,
    renderCell: ({ date }) => formatDate(date),
    renderTotal: () => 'Total',
  },
  {
    heading: 'Time',
    width: 72,
    renderCell: ({ startTime, endTime, breakMinutes }) =>
      renderLines(
        formatTimeRange(startTime, endTime),
        breakMinutes > 0 ? `${breakMinutes} min break` : null,
      ),
  },
  {
    heading: 'Task and workplace',
    renderCell: ({ task, workplace }) => renderLines(task, workplace),
  },
  {
    heading: 'Signed by',
    width: 112,
    renderCell: ({ mentorName, signedAt }) =>
      renderLines(mentorName, signedAt && formatTimestamp(signedAt)),
  },
  {
    heading: 'Hours',
    width: 60,
    align: 'right',
    renderCell: ({ minutes }) => formatDuration(minutes),
    renderTotal: (entries) => formatDuration(sumMinutes(entries)),
  },
];

function renderEntries(entries: LogEntry[], subject: string): Html[] {
  const oldestFirst = [...entries].sort(
    (left, right) => getStartEpochMs(left) - getStartEpochMs(right),
  );
  const modules = [...groupBy(oldestFirst, (entry) => entry.moduleId).values()].sort(
    compareModules,
  );
  return [
    renderTable({ title: 'Hours by module', subject, columns: MODULE_COLUMNS, rows: modules }),
    ...modules.map((rows) =>
      renderTable({ title: getModuleTitle(rows), subject, columns: ENTRY_COLUMNS, rows }),
    ),
  ];
}

async function readWholeLogbook(
  enrolment: EnrolmentReference,
  context: ExportContext,
): Promise<Logbook> {
  const { programme, details } = await readEnrolmentDetails(enrolment.id, context.reader);
  const entries = await readRecords(buildLogEntriesQuery(enrolment), context);
  const pendingEntries = entries.filter((entry) => entry.status === 'pending');
  return {
    approvedEntries: entries.filter((entry) => entry.status === 'approved'),
    details,
    figures: [
      ['Hours required', formatNumber(programme.wilHoursRequired)],
      ['Hours pending, not listed', formatHours(sumMinutes(pendingEntries))],
    ],
  };
}

/** A mentor can read neither the enrolment nor another mentor's entries. */
async function readSignedEntries(
  enrolment: EnrolmentReference,
  context: ExportContext,
): Promise<Logbook> {
  const { id: mentorId, fullName } = context.user;
  const query = buildSignedEntriesQuery({
    mentorId,
    statuses: ['approved'],
    enrolmentId: enrolment.id,
  });
  return {
    approvedEntries: await readRecords(query, context),
    details: [['Mentor', fullName]],
    figures: [],
    notice: `This extract holds only the entries that ${fullName} approved.`,
  };
}

export async function exportLogbook(
  enrolment: EnrolmentReference,
  context: ExportContext,
): Promise<ShareableFile> {
  const { user, reader } = context;
  const readLogbook = user.role === 'mentor' ? readSignedEntries : readWholeLogbook;
  const { approvedEntries, figures, ...logbook } = await readLogbook(enrolment, context);
  if (approvedEntries.length === 0) {
    throw new AppError('exports.no_entries', `enrolmentId ${enrolment.id} has no approved entries`);
  }
  return createPdf(
    {
      ...logbook,
      title: 'Workplace logbook',
      subject: enrolment.learnerName,
      provider: await requireDocument(reader, 'providers', user.providerId),
      figures: [['Hours approved', formatHours(sumMinutes(approvedEntries))], ...figures],
      body: renderEntries(approvedEntries, enrolment.learnerName),
    },
    context,
  );
}
