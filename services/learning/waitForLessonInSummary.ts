import type { Unsubscribe } from '@/domain/common/types';
import type { LessonProgress } from '@/domain/learning/types';
import { rejectAfterTimeout } from '@/services/common/rejectAfterTimeout';
import type { Database } from '@/services/database/Database';

/**
 * Resolves once the server's trigger has added the lesson to the progress summary. Screens read
 * completion from the summary and the sync queue, so the item must stay queued until then.
 */
export async function waitForLessonInSummary(
  database: Database,
  { enrolmentId, lessonId }: LessonProgress,
): Promise<void> {
  let unsubscribe: Unsubscribe | undefined;
  const summaryUpdate = new Promise<void>((resolve, reject) => {
    unsubscribe = database.watchDocument('progressSummaries', enrolmentId, {
      onData(summary) {
        if (summary?.completedLessonIds.includes(lessonId)) {
          resolve();
        }
      },
      onError: reject,
    });
  });
  try {
    await rejectAfterTimeout(summaryUpdate);
  } finally {
    unsubscribe?.();
  }
}
