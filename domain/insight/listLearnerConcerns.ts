import type { CalendarDate } from '@/domain/common/time';
import { isUploadNeeded, listDocumentRequirements } from '@/domain/documents/documentStatus';
import type { Provider } from '@/domain/people/types';
import type { ProgressSummary } from '@/domain/progress/types';
import { calculateMinutesBehind } from './calculateMinutesBehind';

export interface LearnerConcerns {
  summary: ProgressSummary;
  minutesBehind: number;
  outstandingDocumentCount: number;
}

interface Requirements extends Pick<Provider, 'requiredDocumentTypes'> {
  requiredHours: number;
}

function hasConcern({
  summary,
  minutesBehind,
  outstandingDocumentCount,
}: LearnerConcerns): boolean {
  return summary.isAtRisk || minutesBehind > 0 || outstandingDocumentCount > 0;
}

/** Returns the learners who need attention, in the order of summaries. */
export function listLearnerConcerns(
  summaries: ProgressSummary[],
  { requiredHours, requiredDocumentTypes }: Requirements,
  today: CalendarDate,
): LearnerConcerns[] {
  return summaries
    .map((summary) => ({
      summary,
      minutesBehind: calculateMinutesBehind(summary, requiredHours, today),
      outstandingDocumentCount: listDocumentRequirements(
        summary,
        requiredDocumentTypes,
        today,
      ).filter(isUploadNeeded).length,
    }))
    .filter(hasConcern);
}
