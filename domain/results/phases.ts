import { sumBy } from '@/domain/common/arrays';
import { MINUTES_PER_HOUR } from '@/domain/common/time';
import type { StatementContent } from '@/domain/credentials/types';
import { MODULE_KINDS, type ModuleKind } from '@/domain/learning/types';
import type { Programme } from '@/domain/programmes/types';
import type { ProgressSummary } from '@/domain/progress/types';
import { calculateCreditsEarned } from './credits';
import type { ModuleStanding } from './moduleStandings';

export type PhaseStatus = 'not_started' | 'in_progress' | 'complete';

/** A learner's progress through the modules of one kind. */
export interface ModulePhase {
  kind: ModuleKind;
  status: PhaseStatus;
  creditsEarned: number;
  creditsRequired: number;
  remainingModuleCount: number;
}

export interface PhaseSources {
  programme: Pick<Programme, 'wilHoursRequired'>;
  standings: ModuleStanding[];
  summary: ProgressSummary;
}

export function calculateRemainingMinutes({
  programme,
  summary,
}: Omit<PhaseSources, 'standings'>): number {
  return Math.max(programme.wilHoursRequired * MINUTES_PER_HOUR - summary.approvedMinutes, 0);
}

function getPhaseStatus(isComplete: boolean, isStarted: boolean): PhaseStatus {
  if (isComplete) {
    return 'complete';
  }
  return isStarted ? 'in_progress' : 'not_started';
}

/** Returns null when the programme has no module of kind. */
function getModulePhase(kind: ModuleKind, sources: PhaseSources): ModulePhase | null {
  const { standings, summary } = sources;
  // Taken from the summary, which still holds the result of a module that has been archived.
  const results = Object.values(summary.resultsByModuleId).filter(
    ({ moduleKind }) => moduleKind === kind,
  );
  const remainingStandings = standings.filter(
    ({ module, result }) => module.kind === kind && result?.outcome !== 'competent',
  );
  if (results.length === 0 && remainingStandings.length === 0) {
    return null;
  }
  const isWorkplace = kind === 'workplace';
  const hasRemainingHours = isWorkplace && calculateRemainingMinutes(sources) > 0;
  const isStarted =
    results.length > 0 ||
    (isWorkplace && summary.approvedMinutes > 0) ||
    remainingStandings.some(
      (standing) => standing.completedLessonCount + standing.evidenceCount > 0,
    );
  const creditsEarned = calculateCreditsEarned(results);
  return {
    kind,
    status: getPhaseStatus(remainingStandings.length === 0 && !hasRemainingHours, isStarted),
    creditsEarned,
    creditsRequired: creditsEarned + sumBy(remainingStandings, (standing) => standing.credits),
    remainingModuleCount: remainingStandings.length,
  };
}

/** Phases can run at the same time, so each has its own status. */
export function listModulePhases(sources: PhaseSources): ModulePhase[] {
  return MODULE_KINDS.flatMap((kind) => getModulePhase(kind, sources) ?? []);
}

/** A statement with fewer than the required credits is an interim one. */
export function getStatementPhaseStatus(
  latestValidStatement: Pick<StatementContent, 'creditsEarned' | 'creditsRequired'> | null,
): PhaseStatus {
  if (!latestValidStatement) {
    return 'not_started';
  }
  const { creditsEarned, creditsRequired } = latestValidStatement;
  return creditsEarned >= creditsRequired ? 'complete' : 'in_progress';
}
