import { html } from '@/domain/exports/html';

export const PAGE_STYLE = html`<style>
  @media (prefers-color-scheme: dark) {
    :root {
      --header: #1b365d;
      --figure: #dbe6f7;
      --background: #0f1623;
      --surface: #1a2333;
      --divider: #2a3548;
      --text: #f3f4f6;
      --secondary: #a3adbd;
      --success: #6ee7b7;
      --success-fill: #0b3b2e;
      --error: #fca5a5;
      --error-fill: #4a1616;
      --warning: #fcd34d;
      --warning-fill: #42300a;
    }
  }
  body {
    background: var(--background);
  }
  header {
    padding: 20px 20px 50px;
    background: var(--header);
  }
  main {
    margin-top: -30px;
    padding: 24px 20px 40px;
    border-radius: 30px 30px 0 0;
    background: var(--background);
  }
  header > *,
  main > * {
    max-width: 560px;
    margin: 0 auto;
  }
  main > * + * {
    margin-top: 12px;
  }
  h1 {
    font-size: 20px;
  }
  h2 {
    font-size: 18px;
  }
  ul {
    list-style: none;
  }
  dd {
    font-weight: 500;
  }
  .logo {
    flex: none;
    width: 52px;
    padding: 5px;
    border-radius: 12px;
    background: #ff8a37;
  }
  .line {
    display: flex;
    align-items: center;
    gap: 12px;
  }
  .grow {
    flex: 1;
  }
  .title {
    font-size: 24px;
    font-weight: 700;
    line-height: 1.25;
  }
  .small {
    font-size: 14px;
  }
  .strong {
    font-weight: 500;
  }
  .chip {
    font-size: 12px;
  }
  .panel {
    padding: 16px;
    border-radius: 16px;
  }
  .status-icon {
    flex: none;
    width: 44px;
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .hero {
    display: grid;
    gap: 4px;
    color: #ffffff;
    background: var(--hero);
  }
  .overline {
    color: #fdba74;
    font-size: 12px;
    font-weight: 700;
  }
  .section {
    padding-top: 8px;
  }
  .card {
    padding: 0 16px;
    border: 1px solid var(--divider);
    border-radius: 16px;
    background: var(--surface);
  }
  .card > * {
    padding: 12px 0;
  }
  .card > * + * {
    border-top: 1px solid var(--divider);
  }
  li > * + * {
    margin-top: 3px;
  }
  .detail {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 2px 12px;
  }
</style>`;
