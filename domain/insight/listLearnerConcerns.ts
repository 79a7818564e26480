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

function countConcerns({
  summary,
  minutesBehind,
  outstandingDocumentCount,
}: LearnerConcerns): number {
  return [summary.isAtRisk, minutesBehind > 0, outstandingDocumentCount > 0].filter(Boolean).length;
}

/** Returns the learners who need attention: those at risk first, then by number of concerns. */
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
    .filter((concerns) => countConcerns(concerns) > 0)
    .sort(
      (left, right) =>
        Number(right.summary.isAtRisk) - Number(left.summary.isAtRisk) ||
        countConcerns(right) - countConcerns(left),
    );
}
