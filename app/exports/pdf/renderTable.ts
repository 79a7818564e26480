import { html, type Html, type HtmlContent } from '@/domain/exports/html';

export interface PdfColumn<Row> {
  heading: HtmlContent;
  /** In points. Columns without a width share the rest of the page. */
  width?: number;
  align?: 'right' | 'center';
  renderCell(row: Row): HtmlContent;
  renderTotal?(rows: Row[]): HtmlContent;
}

interface PdfTable<Row> {
  title: string;
  /** Repeats with the headings, so that a loose page still names its learner or cohort. */
  subject: string;
  columns: PdfColumn<Row>[];
  rows: Row[];
}

/** Returns a cell's main text over its secondary text, keeping the line breaks of both. */
export function renderLines(text: string, secondaryText?: string | null): Html {
  return html`<span class="multiline">${text}</span><br /><span class="multiline secondary"
      >${secondaryText}</span
    >`;
}

/** Renders nothing for a table without rows. */
export function renderTable<Row>({ title, subject, columns, rows }: PdfTable<Row>): Html {
  if (rows.length === 0) {
    return html``;
  }

  function renderCells(getContent: (column: PdfColumn<Row>) => HtmlContent): Html[] {
    return columns.map((column) => html`<td class="${column.align}">${getContent(column)}</td>`);
  }

  function renderRow(row: Row): Html {
    return html`<tr>
      ${renderCells((column) => column.renderCell(row))}
    </tr>`;
  }

  const totalRow = html`<tr class="total">
    ${renderCells((column) => column.renderTotal?.(rows))}
  </tr>`;
  return html`<table>
    <colgroup>
      ${columns.map(({ width }) => html`<col style="width: ${width ? `${width}pt` : 'auto'}" />`)}
    </colgroup>
    <thead>
      <tr>
        <th class="table-title" colspan="${columns.length}">
          <div>
            <h2>${title}</h2>
            <p class="secondary">${subject}</p>
          </div>
        </th>
      </tr>
      <tr>
        ${columns.map(({ align, heading }) => html`<th class="${align}">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)} ${columns.some((column) => column.renderTotal) && totalRow}
    </tbody>
  </table>`;
}
