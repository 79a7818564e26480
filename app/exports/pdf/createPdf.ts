import { BRAND_STYLE, LOGO } from '@/domain/exports/brand';
import { html, type Html, type HtmlContent } from '@/domain/exports/html';
import type { Provider } from '@/domain/people/types';
import type { ShareableFile } from '@/services/sharing/SharingService';
import { createFileName } from '../createFileName';
import type { ExportContext } from '../ExportTask';
import { englishFormatters } from '../exportText';
import { PDF_STYLE } from './pdfStyle';

export type LabelledValue = [label: string, value: string | number];

export interface PdfDocument {
  title: string;
  /** The learner or cohort that the document is about. */
  subject: string;
  provider: Pick<Provider, 'name' | 'accreditationNo'>;
  details: LabelledValue[];
  /** Printed beside details. */
  aside?: Html;
  figures: LabelledValue[];
  notice?: string;
  body: HtmlContent;
}

const DEMO_MARKS = html`<p class="watermark">DEMO</p>
  <p class="notice error">Demo sample. This is not a real record and proves nothing.</p>`;

function renderDetail([label, value]: LabelledValue): Html {
  return html`<div>
    <dt class="secondary">${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderFigure([label, value]: LabelledValue): Html {
  return html`<div>
    <p class="figure">${value}</p>
    <p>${label}</p>
  </div>`;
}

function renderDocument(document: PdfDocument, { user, now, isDemo }: ExportContext): Html {
  const { title, subject, provider, details, aside, figures, notice, body } = document;
  const exportedAt = englishFormatters.formatTimestamp(now.toISOString());
  return html`<!doctype html>
    <html lang="en-ZA">
      <head>
        <meta charset="utf-8" />
        <title>${title} · ${subject}</title>
        ${BRAND_STYLE} ${PDF_STYLE}
      </head>
      <body>
        <header>
          <div>
            <p class="overline">${title}</p>
            <h1>${subject}</h1>
            <p>${provider.name} · Accreditation number ${provider.accreditationNo}</p>
          </div>
          ${LOGO}
        </header>
        ${isDemo && DEMO_MARKS}
        <section class="overview">
          <dl>${details.map(renderDetail)}</dl>
          ${aside}
        </section>
        <section class="figures">${figures.map(renderFigure)}</section>
        ${notice && html`<p class="notice info">${notice}</p>`} ${body}
        <footer class="secondary">
          Exported from Khono by ${user.fullName} on ${exportedAt}. Times are South African.
        </footer>
      </body>
    </html>`;
}

export function createPdf(document: PdfDocument, context: ExportContext): Promise<ShareableFile> {
  const fileName = createFileName(`${document.title} ${document.subject}`, 'pdf', context);
  return context.sharing.createPdfFile(fileName, renderDocument(document, context).markup);
}
