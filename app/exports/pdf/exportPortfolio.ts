import { describeFiles } from '@/app/portfolio/describeFiles';
import { groupBy } from '@/domain/common/arrays';
import { AppError } from '@/domain/common/errors';
import { formatAssessor, OUTCOME_CHIPS } from '@/domain/credentials/statementHtml';
import { requireDocument } from '@/domain/database/reader';
import { html, type Html } from '@/domain/exports/html';
import { buildEnrolmentEvidenceQuery } from '@/domain/exports/queries';
import { getEvidenceModuleLabel } from '@/domain/portfolio/getEvidenceModuleLabel';
import type { Evidence } from '@/domain/portfolio/types';
import type { ShareableFile } from '@/services/sharing/SharingService';
import type { ExportContext } from '../ExportTask';
import { englishFormatters, translateToEnglish } from '../exportText';
import { readRecords } from '../readRecords';
import { createPdf, type LabelledValue } from './createPdf';
import { readEnrolmentDetails, type EnrolmentReference } from './readEnrolmentDetails';
import { readThumbnails, type IllustratedEvidence } from './readThumbnails';
import { renderLines, renderTable, type PdfColumn } from './renderTable';

const { formatTimestampDate } = englishFormatters;

function describeVersion({ version, media, submittedAt }: Evidence): string {
  const files = describeFiles(media, translateToEnglish);
  return `Version ${version} · ${files} · ${formatTimestampDate(submittedAt)}`;
}

function renderDecision({ status, comment }: Evidence): Html {
  const chip =
    status === 'submitted'
      ? html`<span class="chip info">Not assessed yet</span>`
      : OUTCOME_CHIPS[status];
  return html`${chip}
    <p class="multiline">${comment}</p>`;
}

const COLUMNS: PdfColumn<IllustratedEvidence>[] = [
  {
    heading: 'Picture',
    width: 66,
    renderCell: ({ thumbnailUri }) =>
      thumbnailUri && html`<img class="thumbnail" alt="" src="${thumbnailUri}" />`,
  },
  {
    heading: 'Evidence',
    renderCell: (row) => renderLines(row.title, `${row.task}\n${describeVersion(row)}`),
  },
  { heading: 'Decision', width: 150, renderCell: renderDecision },
  {
    heading: 'Assessor',
    width: 125,
    renderCell: ({ assessorName, assessorRegistrationNumber, assessedAt }) =>
      assessorName &&
      renderLines(
        formatAssessor(assessorName, assessorRegistrationNumber),
        assessedAt && formatTimestampDate(assessedAt),
      ),
  },
];

/** Orders modules by code, items by their first submission, and an item's versions oldest first. */
function renderModules(versions: IllustratedEvidence[], subject: string): Html[] {
  const oldestFirst = [...versions].sort(
    (left, right) =>
      left.version - right.version || Date.parse(left.submittedAt) - Date.parse(right.submittedAt),
  );
  const byItem = [...groupBy(oldestFirst, (version) => version.itemId).values()].flat();
  return [...groupBy(byItem, (version) => version.moduleId).values()]
    .map((rows) => ({ title: getEvidenceModuleLabel(rows[0]), rows }))
    .sort((left, right) => left.title.localeCompare(right.title))
    .map((table) => renderTable({ ...table, subject, columns: COLUMNS }));
}

function createFigures(versions: Evidence[]): LabelledValue[] {
  const items = versions.filter((version) => version.isLatestVersion);
  const itemsByStatus = groupBy(items, (item) => item.status);
  return [
    ['Items', items.length],
    ['Competent', itemsByStatus.get('competent')?.length ?? 0],
    ['Not yet competent', itemsByStatus.get('not_yet_competent')?.length ?? 0],
    ['Not assessed yet', itemsByStatus.get('submitted')?.length ?? 0],
  ];
}

export async function exportPortfolio(
  enrolment: EnrolmentReference,
  context: ExportContext,
): Promise<ShareableFile> {
  const { user, reader } = context;
  const { details } = await readEnrolmentDetails(enrolment.id, reader);
  const versions = await readRecords(buildEnrolmentEvidenceQuery(enrolment), context);
  if (versions.length === 0) {
    throw new AppError('exports.no_evidence', `enrolmentId ${enrolment.id} has no evidence`);
  }
  return createPdf(
    {
      title: 'Portfolio index',
      subject: enrolment.learnerName,
      provider: await requireDocument(reader, 'providers', user.providerId),
      details,
      figures: createFigures(versions),
      body: renderModules(await readThumbnails(versions, context), enrolment.learnerName),
    },
    context,
  );
}
