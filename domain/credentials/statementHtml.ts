import { html, type Html } from '@/domain/exports/html';
import type { Outcome } from '@/domain/results/types';

export const STATEMENT_DISCLAIMER =
  'This statement of results is not an occupational certificate. It shows the results that the provider had recorded on the date of issue.';

export const OUTCOME_CHIPS: Record<Outcome, Html> = {
  competent: html`<span class="chip success">Competent</span>`,
  not_yet_competent: html`<span class="chip error">Not yet competent</span>`,
};

export function formatAssessor(fullName: string, registrationNumber: string | null): string {
  return registrationNumber ? `${fullName} (${registrationNumber})` : fullName;
}
