import { MODULE_KINDS, type Module } from '@/domain/learning/types';
import type { ProgressSummary } from '@/domain/progress/types';
import type { ResultSummary } from './types';

/** One learner's work and latest result in one module. */
export interface ModuleStanding {
  module: Module;
  result: ResultSummary | null;
  /** The credits of the result where there is one, otherwise those of the module. */
  credits: number;
  completedLessonCount: number;
  /** The module's tasks that have competent evidence. */
  competentTaskCount: number;
  evidenceCount: number;
  unassessedEvidenceCount: number;
  approvedMinutes: number;
}

/** A draft or archived module counts only for a learner who already has a result in it. */
export function isModuleAssessable(module: Module, summary: ProgressSummary): boolean {
  const isOffered = module.status === 'published' && !module.archived;
  return (
    module.programmeId === summary.programmeId &&
    (isOffered || module.id in summary.resultsByModuleId)
  );
}

export function getModuleStanding(module: Module, summary: ProgressSummary): ModuleStanding {
  const result = summary.resultsByModuleId[module.id] ?? null;
  const evidence = Object.values(summary.evidenceByItemId).filter(
    (item) => item.moduleId === module.id,
  );
  const completedLessons = module.publishedLessons.filter((lesson) =>
    summary.completedLessonIds.includes(lesson.id),
  );
  const competentTasks = module.tasks.filter((task) =>
    evidence.some((item) => item.task === task && item.status === 'competent'),
  );
  return {
    module,
    result,
    credits: (result ?? module).credits,
    completedLessonCount: completedLessons.length,
    competentTaskCount: competentTasks.length,
    evidenceCount: evidence.length,
    unassessedEvidenceCount: evidence.filter((item) => item.status === 'submitted').length,
    approvedMinutes: summary.approvedMinutesByModuleId[module.id] ?? 0,
  };
}

/** By module kind, and within a kind in the order of modules. */
export function listModuleStandings(modules: Module[], summary: ProgressSummary): ModuleStanding[] {
  return MODULE_KINDS.flatMap((kind) => modules.filter((module) => module.kind === kind))
    .filter((module) => isModuleAssessable(module, summary))
    .map((module) => getModuleStanding(module, summary));
}

export function countCompetentModules(standings: ModuleStanding[]): number {
  return standings.filter(({ result }) => result?.outcome === 'competent').length;
}
