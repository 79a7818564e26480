import stringifyCanonically from 'fast-json-stable-stringify';
import { sumBy } from '@/domain/common/arrays';
import type { Module } from '@/domain/learning/types';
import type { Provider } from '@/domain/people/types';
import type { Programme } from '@/domain/programmes/types';
import type { ProgressSummary } from '@/domain/progress/types';
import { calculateCreditsEarned } from '@/domain/results/credits';
import type { Statement, StatementContent, StatementResult } from './types';

interface StatementSources {
  provider: Provider;
  programme: Programme;
  /** Every module of the programme, in order. */
  modules: Module[];
  summary: ProgressSummary;
}

function listStatementResults(modules: Module[], summary: ProgressSummary): StatementResult[] {
  return modules.flatMap(({ id: moduleId, moduleCode, title: moduleTitle }) => {
    const result = summary.resultsByModuleId[moduleId];
    if (!result) {
      return [];
    }
    const { credits, outcome, recordedAt } = result;
    return { moduleId, moduleCode, moduleTitle, credits, outcome, recordedAt };
  });
}

/** The preview and the issued statement both take their content from this function. */
export function createStatementContent(sources: StatementSources): StatementContent {
  const { provider, programme, modules, summary } = sources;
  const results = listStatementResults(modules, summary);
  return {
    learnerName: summary.learnerName,
    providerName: provider.name,
    accreditationNo: provider.accreditationNo,
    programmeTitle: programme.title,
    qualificationCode: programme.qualificationCode,
    nqfLevel: programme.nqfLevel,
    creditsRequired: programme.creditsRequired,
    creditsEarned: calculateCreditsEarned(results),
    results,
  };
}

/** Attempts are never deleted, so the count identifies one state of an enrolment's results. */
export function countAttempts(summary: ProgressSummary): number {
  return sumBy(Object.values(summary.resultsByModuleId), (result) => result.attemptNumber);
}

export function listValidStatements(statements: Statement[], enrolmentId: string): Statement[] {
  return statements.filter(
    (statement) => statement.enrolmentId === enrolmentId && statement.revokedAt === null,
  );
}

export function hasContent(statement: Statement, content: StatementContent): boolean {
  return stringifyCanonically({ ...statement, ...content }) === stringifyCanonically(statement);
}

/** True when a module on statement has had a different outcome since its issue. */
export function hasOutdatedResults(statement: Statement, summary: ProgressSummary): boolean {
  return statement.results.some(
    ({ moduleId, outcome }) => summary.resultsByModuleId[moduleId]?.outcome !== outcome,
  );
}
