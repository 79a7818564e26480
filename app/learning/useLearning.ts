import type { Loadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import type { Enrolment } from '@/domain/enrolments/types';
import type { Module } from '@/domain/learning/types';
import { usePublishedModules } from './usePublishedModules';
import { useQueuedCompletions } from './useQueuedCompletions';

export interface Learning {
  modules: Module[];
  /** In order of completion. Includes queuedLessonIds. */
  completedLessonIds: ReadonlySet<string>;
  queuedLessonIds: string[];
}

export function useLearning(enrolment: Enrolment): Loadable<Learning> {
  const queuedLessonIds = useQueuedCompletions(enrolment.id);
  const documentsQuery = combineLoadables({
    modules: usePublishedModules(enrolment.programmeId),
    summary: useRequiredDocument('progressSummaries', enrolment.id, { isLive: true }),
  });
  return mapLoadable(documentsQuery, ({ modules, summary }) => ({
    modules,
    completedLessonIds: new Set([...summary.completedLessonIds, ...queuedLessonIds]),
    queuedLessonIds,
  }));
}
