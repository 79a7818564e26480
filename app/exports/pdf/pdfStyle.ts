import { html } from '@/domain/exports/html';
import { PDF_PAGE } from '@/services/sharing/SharingService';

export const PDF_STYLE = html`<style>
  @page {
    size: A4;
    margin: ${PDF_PAGE.margin}pt;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      color: #5b6472;
      font:
        8pt Roboto,
        sans-serif;
    }
  }
  body {
    font-size: 9pt;
    -webkit-print-color-adjust: exact;
  }
  header {
    display: flex;
    align-items: center;
    gap: 14pt;
    padding: 16pt;
    border-radius: 10pt;
    color: #ffffff;
    background: var(--hero);
  }
  header > div {
    flex: 1;
  }
  h1 {
    font-size: 20pt;
    line-height: 1.25;
  }
  .overline {
    color: #fdba74;
    font-size: 10pt;
    font-weight: 700;
  }
  .logo {
    flex: none;
    width: 48pt;
    height: 48pt;
    padding: 7pt;
    border-radius: 10pt;
    background: var(--header);
  }
  .overview {
    display: flex;
    align-items: flex-start;
    gap: 16pt;
    margin-top: 14pt;
  }
  dl {
    flex: 1;
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 7pt 16pt;
  }
  dd {
    font-size: 10pt;
    font-weight: 500;
  }
  .figures {
    display: flex;
    gap: 8pt;
    margin-top: 14pt;
  }
  .figures > div {
    flex: 1;
    padding: 8pt 12pt;
    border-radius: 8pt;
    background: var(--figure-fill);
  }
  .figure {
    color: var(--figure);
    font-size: 15pt;
    font-weight: 700;
  }
  .notice {
    margin-top: 12pt;
    padding: 8pt 12pt;
    border-radius: 8pt;
    font-weight: 500;
    break-inside: avoid;
  }
  table {
    width: 100%;
    margin-top: 18pt;
    border-spacing: 0;
    table-layout: fixed;
  }
  thead,
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4pt 5pt;
    text-align: left;
    vertical-align: top;
  }
  th {
    color: var(--figure);
    background: var(--figure-fill);
  }
  td {
    border-bottom: 0.5pt solid var(--outline);
  }
  .table-title {
    padding: 0 0 5pt;
    background: none;
    font-weight: 400;
  }
  .table-title > div {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 12pt;
  }
  h2 {
    font-size: 12pt;
  }
  .total {
    break-before: avoid;
    font-weight: 700;
  }
  .right {
    text-align: right;
  }
  .center {
    padding-right: 0;
    padding-left: 0;
    text-align: center;
  }
  .multiline {
    white-space: pre-line;
  }
  .chip {
    font-size: 8pt;
  }
  .thumbnail {
    display: block;
    width: 56pt;
    height: 56pt;
    border-radius: 6pt;
    object-fit: cover;
  }
  .verification {
    width: 130pt;
    text-align: center;
  }
  .verification svg {
    display: block;
    width: 104pt;
    height: 104pt;
    margin: 0 auto 8pt;
  }
  .verification a {
    color: inherit;
    font: 8.5pt monospace;
    text-decoration: none;
  }
  .watermark {
    position: fixed;
    top: 38%;
    width: 100%;
    color: var(--error);
    font-size: 120pt;
    font-weight: 700;
    text-align: center;
    opacity: 0.14;
    transform: rotate(-30deg);
  }
  footer {
    margin-top: 14pt;
    font-size: 8pt;
    break-before: avoid;
    break-inside: avoid;
  }
</style>`;
