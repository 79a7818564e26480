import type { Loadable } from '@/components/Loadable';
import { combineLoadables } from '@/contexts/data/loadables';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import type { Enrolment } from '@/domain/enrolments/types';
import type { Programme } from '@/domain/programmes/types';
import type { ProgressSummary } from '@/domain/progress/types';

export interface Progress {
  summary: ProgressSummary;
  programme: Programme;
}

/** The two documents from which all of an enrolment's figures derive. */
export function useProgress(enrolment: Pick<Enrolment, 'id' | 'programmeId'>): Loadable<Progress> {
  const summary = useRequiredDocument('progressSummaries', enrolment.id, { isLive: true });
  const programme = useRequiredDocument('programmes', enrolment.programmeId, { isLive: true });
  return combineLoadables({ summary, programme });
}
