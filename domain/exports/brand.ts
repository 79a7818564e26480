import { html } from './html';

export const LOGO = html`<svg class="logo" viewBox="0 0 64 64" aria-hidden="true">
  <path
    d="M32 3 57 17.5v29L32 61 7 46.5v-29Z"
    fill="#1B365D"
    stroke="#1B365D"
    stroke-width="3"
    stroke-linejoin="round"
  />
  <circle cx="32" cy="32" r="16" fill="#FFFFFF" />
  <path
    d="m24 32.5 6 6 10.5-12"
    fill="none"
    stroke="#C2410C"
    stroke-width="4.5"
    stroke-linecap="round"
    stroke-linejoin="round"
  />
</svg>`;

/** The light theme's tokens and the classes that the PDFs and the verification page share. */
export const BRAND_STYLE = html`<style>
  :root {
    --header: #ff8a37;
    --hero: #1b365d;
    --figure: #1b365d;
    --figure-fill: #e7ecf5;
    --background: #f9fafb;
    --surface: #ffffff;
    --divider: #eef0f3;
    --outline: #d9dde3;
    --text: #111827;
    --secondary: #5b6472;
    --success: #047857;
    --success-fill: #d1fae5;
    --error: #b91c1c;
    --error-fill: #fee2e2;
    --warning: #92400e;
    --warning-fill: #fef3c7;
    --info: #1d4ed8;
    --info-fill: #dbeafe;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    color: var(--text);
    font-family: -apple-system, Roboto, 'Segoe UI', Arial, sans-serif;
    line-height: 1.4;
    overflow-wrap: anywhere;
  }
  .secondary {
    color: var(--secondary);
  }
  .success {
    color: var(--success);
    background: var(--success-fill);
  }
  .error {
    color: var(--error);
    background: var(--error-fill);
  }
  .warning {
    color: var(--warning);
    background: var(--warning-fill);
  }
  .info {
    color: var(--info);
    background: var(--info-fill);
  }
  .chip {
    display: inline-block;
    padding: 0.2em 0.8em;
    border-radius: 1em;
    font-weight: 700;
    white-space: nowrap;
  }
</style>`;
