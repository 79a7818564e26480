import type { ModuleResult, ResultSummary } from './types';

export function getResultId({
  enrolmentId,
  moduleId,
  attemptNumber,
}: Pick<ModuleResult, 'enrolmentId' | 'moduleId' | 'attemptNumber'>): string {
  return `${enrolmentId}_${moduleId}_${attemptNumber}`;
}

export function getNextAttemptNumber(latestResult: ResultSummary | null | undefined): number {
  return (latestResult?.attemptNumber ?? 0) + 1;
}

export function summarizeResult(result: ModuleResult): ResultSummary {
  const { attemptNumber, credits, moduleKind, outcome, recordedAt } = result;
  return { attemptNumber, credits, moduleKind, outcome, recordedAt };
}
