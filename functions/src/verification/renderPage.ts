import type { Timestamp } from '@/domain/common/time';
import {
  formatAssessor,
  OUTCOME_CHIPS,
  STATEMENT_DISCLAIMER,
} from '@/domain/credentials/statementHtml';
import type {
  PublicStatement,
  StatementResult,
  StatementVerification,
} from '@/domain/credentials/types';
import { BRAND_STYLE, LOGO } from '@/domain/exports/brand';
import { html, type Html } from '@/domain/exports/html';
import { PAGE_STYLE } from './pageStyle';

/** `unavailable`: the statement could not be read, so its status is unknown. */
export type PageState = StatementVerification | { status: 'unavailable' };

const STATUS_BANNERS = {
  valid: { title: 'Valid statement', tone: 'success', iconPath: 'm7.5 12.5 3 3 6-7' },
  revoked: { title: 'Revoked statement', tone: 'error', iconPath: 'm9 9 6 6m0-6-6 6' },
  not_found: { title: 'Statement not found', tone: 'error', iconPath: 'M12 7.5v5m0 4v0' },
  unavailable: { title: 'Please try again', tone: 'warning', iconPath: 'M12 7v5l3 2' },
};

const NO_BREAK_SPACE = '\u00a0';

const dateFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeZone: 'Africa/Johannesburg',
});

function formatDate(timestamp: Timestamp): string {
  return dateFormat.format(new Date(timestamp)).replaceAll(' ', NO_BREAK_SPACE);
}

function renderBanner(status: PageState['status'], message: string): Html {
  const { title, tone, iconPath } = STATUS_BANNERS[status];
  return html`<section class="panel line ${tone}">
    <svg class="status-icon" viewBox="0 0 24 24" aria-hidden="true">
      <circle cx="12" cy="12" r="10" />
      <path d="${iconPath}" />
    </svg>
    <div>
      <h1>${title}</h1>
      <p class="small">${message}</p>
    </div>
  </section>`;
}

function renderResult(result: StatementResult): Html {
  const credits = `${result.credits} ${result.credits === 1 ? 'credit' : 'credits'}`;
  return html`<li>
    <p class="strong">${result.moduleTitle}</p>
    <p class="small secondary">${result.moduleCode} · ${credits}</p>
    <div class="detail">
      <p class="small secondary">${formatDate(result.recordedAt)}</p>
      ${OUTCOME_CHIPS[result.outcome]}
    </div>
  </li>`;
}

function renderDetail(label: string, value: string): Html {
  return html`<div class="detail">
    <dt class="secondary">${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderStatement(statement: PublicStatement): Html {
  const { providerName, creditsEarned, creditsRequired } = statement;
  const issuer = formatAssessor(statement.issuerName, statement.issuerRegistrationNumber);
  return html`
    ${renderBanner('valid', `Issued by ${providerName} on ${formatDate(statement.issuedAt)}.`)}
    <section class="panel hero">
      <p class="overline">Statement of results</p>
      <h2 class="title">${statement.learnerName}</h2>
      <p class="small">${statement.programmeTitle} · NQF level ${statement.nqfLevel}</p>
    </section>
    <div class="line section">
      <h2 class="grow">Results</h2>
      <p class="small strong secondary">${creditsEarned} of ${creditsRequired} credits</p>
    </div>
    <ul class="card">
      ${statement.results.map(renderResult)}
    </ul>
    <h2 class="section">Details</h2>
    <dl class="card">
      ${renderDetail('Qualification code', statement.qualificationCode)}
      ${renderDetail('Training provider', statement.providerName)}
      ${renderDetail('Accreditation number', statement.accreditationNo)}
      ${renderDetail('Assessor', issuer)}
    </dl>
    <p class="small secondary">${STATEMENT_DISCLAIMER}</p>
  `;
}

function renderFailure(status: PageState['status'], message: string, advice: string): Html {
  return html`${renderBanner(status, message)}
    <h2 class="section">What to do</h2>
    <div class="card"><p>${advice}</p></div>`;
}

function renderState(state: PageState): Html {
  switch (state.status) {
    case 'valid':
      return renderStatement(state.statement);
    case 'revoked':
      return renderFailure(
        state.status,
        `${state.providerName} revoked it on ${formatDate(state.revokedAt)}.`,
        'Do not rely on this statement. Ask the learner for a current one, or contact the training provider.',
      );
    case 'not_found':
      return renderFailure(
        state.status,
        'No statement of results has this code.',
        'Scan the QR code again. If you typed the address, check each character, including capital letters. If it is still not found, do not rely on the statement.',
      );
    case 'unavailable':
      return renderFailure(
        state.status,
        'We couldn’t check this statement just now.',
        'Reload this page in a moment.',
      );
  }
}

export function renderPage(state: PageState): string {
  return html`<!doctype html>
    <html lang="en-ZA">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${STATUS_BANNERS[state.status].title} · Khono</title>
        ${BRAND_STYLE} ${PAGE_STYLE}
      </head>
      <body>
        <header>
          <div class="line">
            ${LOGO}
            <div>
              <p class="title">Khono</p>
              <p class="small">Statement verification</p>
            </div>
          </div>
        </header>
        <main>${renderState(state)}</main>
      </body>
    </html>`.markup;
}
