import { usePublishedModules } from '@/app/learning/usePublishedModules';
import type { PagedLoadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import type { Enrolment } from '@/domain/enrolments/types';
import { buildPortfolioQuery } from '@/domain/portfolio/queries';
import {
  getStatusFilter,
  includesStoredEvidence,
  listRows,
  type Portfolio,
  type PortfolioFilter,
  type PortfolioRow,
} from './portfolioRows';
import { useUnsentEvidence, type UnsentEvidence } from './useUnsentEvidence';

interface PortfolioState {
  portfolio: Portfolio | undefined;
  /** Available even when nothing could be loaded. */
  unsentEvidence: UnsentEvidence[];
  rowsQuery: PagedLoadable<PortfolioRow>;
}

export function usePortfolio(enrolment: Enrolment, filter: PortfolioFilter): PortfolioState {
  const unsentEvidence = useUnsentEvidence().filter(
    ({ draft }) => draft.enrolmentId === enrolment.id,
  );
  const evidenceQuery = usePagedDocuments(buildPortfolioQuery(enrolment, getStatusFilter(filter)), {
    isLive: true,
  });
  const portfolioQuery = mapLoadable(
    combineLoadables({
      modules: usePublishedModules(enrolment.programmeId),
      summary: useRequiredDocument('progressSummaries', enrolment.id, { isLive: true }),
    }),
    ({ modules, summary }) => ({
      modules,
      evidenceByItemId: summary.evidenceByItemId,
      unsentEvidence,
    }),
  );
  const rowsQuery = mapLoadable(
    combineLoadables({ portfolio: portfolioQuery, evidence: evidenceQuery }),
    ({ portfolio, evidence }) => listRows(portfolio, evidence, filter),
  );
  return {
    portfolio: portfolioQuery.data,
    unsentEvidence,
    rowsQuery: {
      ...evidenceQuery,
      ...rowsQuery,
      hasNextPage: includesStoredEvidence(filter) && evidenceQuery.hasNextPage,
    },
  };
}
