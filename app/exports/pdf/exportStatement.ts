import { toString as renderQrCode } from 'qrcode';
import {
  formatAssessor,
  OUTCOME_CHIPS,
  STATEMENT_DISCLAIMER,
} from '@/domain/credentials/statementHtml';
import type { Statement, StatementResult } from '@/domain/credentials/types';
import { html, type Html } from '@/domain/exports/html';
import type { ShareableFile } from '@/services/sharing/SharingService';
import type { ExportContext } from '../ExportTask';
import { englishFormatters } from '../exportText';
import { createPdf } from './createPdf';
import { renderTable, type PdfColumn } from './renderTable';

const { formatTimestampDate } = englishFormatters;

const RESULT_COLUMNS: PdfColumn<StatementResult>[] = [
  { heading: 'Code', width: 110, renderCell: (result) => result.moduleCode },
  { heading: 'Module', renderCell: (result) => result.moduleTitle },
  { heading: 'Credits', width: 48, align: 'center', renderCell: (result) => result.credits },
  { heading: 'Date', width: 66, renderCell: (result) => formatTimestampDate(result.recordedAt) },
  { heading: 'Outcome', width: 94, renderCell: (result) => OUTCOME_CHIPS[result.outcome] },
];

async function renderVerification(
  verifyCode: string,
  qrCodePrefix: string,
  isDemo: boolean,
): Promise<Html> {
  const qrCodeText = qrCodePrefix + verifyCode;
  const qrCode: Html = { markup: await renderQrCode(qrCodeText, { type: 'svg', margin: 0 }) };
  const caption = isDemo
    ? html`<p>Demo sample</p>`
    : html`<p>Scan to verify</p>
        <a href="${qrCodeText}">${verifyCode}</a>`;
  return html`<aside class="verification">${qrCode} ${caption}</aside>`;
}

/** Reads nothing, so it works offline. */
export async function exportStatement(
  statement: Statement,
  qrCodePrefix: string,
  context: ExportContext,
): Promise<ShareableFile> {
  const { learnerName: subject, results } = statement;
  return createPdf(
    {
      title: 'Statement of results',
      subject,
      provider: { name: statement.providerName, accreditationNo: statement.accreditationNo },
      details: [
        ['Qualification', statement.programmeTitle],
        ['Qualification code', statement.qualificationCode],
        ['NQF level', statement.nqfLevel],
        ['Date of issue', formatTimestampDate(statement.issuedAt)],
        ['Issued by', formatAssessor(statement.issuerName, statement.issuerRegistrationNumber)],
      ],
      aside: await renderVerification(statement.verifyCode, qrCodePrefix, context.isDemo),
      figures: [
        ['Credits earned', statement.creditsEarned],
        ['Credits required', statement.creditsRequired],
        ['Modules competent', results.filter((result) => result.outcome === 'competent').length],
      ],
      notice: STATEMENT_DISCLAIMER,
      body: renderTable({ title: 'Results', subject, columns: RESULT_COLUMNS, rows: results }),
    },
    context,
  );
}
