import { useProgress } from '@/app/home/useProgress';
import type { Loadable } from '@/components/Loadable';
import { mapLoadable } from '@/contexts/data/loadables';
import type { Enrolment } from '@/domain/enrolments/types';
import { calculateCompletion, type Completion } from '@/domain/learning/completion';
import { useQueuedCompletions } from './useQueuedCompletions';

/** The whole programme's completion, including lessons that are waiting to sync. */
export function useCompletion(
  enrolment: Pick<Enrolment, 'id' | 'programmeId'>,
): Loadable<Completion> {
  const queuedLessonIds = useQueuedCompletions(enrolment.id);
  return mapLoadable(useProgress(enrolment), ({ summary, programme }) =>
    calculateCompletion(
      programme.publishedLessonIds,
      new Set([...summary.completedLessonIds, ...queuedLessonIds]),
    ),
  );
}
