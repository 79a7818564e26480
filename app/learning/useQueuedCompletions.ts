import { useSyncItems } from '@/contexts/data/useSyncQueue';

/** Returns the ids of the lessons whose completion is waiting to sync, oldest first. */
export function useQueuedCompletions(enrolmentId: string): string[] {
  return useSyncItems().flatMap(({ status, operation }) =>
    status === 'waiting' &&
    operation.type === 'ownerWrite' &&
    operation.write.collection === 'lessonProgress' &&
    operation.write.data.enrolmentId === enrolmentId
      ? [operation.write.data.lessonId]
      : [],
  );
}
