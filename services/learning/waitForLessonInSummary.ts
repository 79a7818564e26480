import type { LessonProgress } from '@/domain/learning/types';
import type { ProgressSummary } from '@/domain/progress/types';
import type { Database } from '@/services/database/Database';
import { waitForData } from '@/services/database/listeners';

/**
 * Resolves once the server's trigger has added the lesson to the progress summary. Screens read
 * completion from the summary and the sync queue, so the item must stay queued until then.
 */
export async function waitForLessonInSummary(
  database: Database,
  { enrolmentId, lessonId }: LessonProgress,
): Promise<void> {
  await waitForData<ProgressSummary | null>(
    (listener) => database.watchDocument('progressSummaries', enrolmentId, listener),
    (summary) => summary?.completedLessonIds.includes(lessonId) ?? false,
  );
}
