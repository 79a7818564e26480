import { usePublishedModules } from '@/app/learning/usePublishedModules';
import type { Loadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import type { Enrolment } from '@/domain/enrolments/types';
import type { Portfolio } from './portfolioRows';
import { useUnsentEvidence, type UnsentEvidence } from './useUnsentEvidence';

interface PortfolioState {
  portfolioQuery: Loadable<Portfolio>;
  /** Available even when nothing could be loaded. */
  unsentEvidence: UnsentEvidence[];
}

export function usePortfolio(enrolment: Enrolment): PortfolioState {
  const unsentEvidence = useUnsentEvidence().filter(
    ({ draft }) => draft.enrolmentId === enrolment.id,
  );
  const documentsQuery = combineLoadables({
    modules: usePublishedModules(enrolment.programmeId),
    summary: useRequiredDocument('progressSummaries', enrolment.id, { isLive: true }),
  });
  const portfolioQuery = mapLoadable(documentsQuery, ({ modules, summary }) => ({
    modules,
    evidenceByItemId: summary.evidenceByItemId,
    unsentEvidence,
  }));
  return { portfolioQuery, unsentEvidence };
}
