import type { Loadable, PagedLoadable } from '@/components/Loadable';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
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

export function usePortfolioRows(
  enrolment: Enrolment,
  portfolioQuery: Loadable<Portfolio>,
  filter: PortfolioFilter,
): PagedLoadable<PortfolioRow> {
  const evidenceQuery = usePagedDocuments(buildPortfolioQuery(enrolment, getStatusFilter(filter)), {
    isLive: true,
  });
  const rowsQuery = mapLoadable(
    combineLoadables({ portfolio: portfolioQuery, evidence: evidenceQuery }),
    ({ portfolio, evidence }) => listRows(portfolio, evidence, filter),
  );
  const hasNextPage = includesStoredEvidence(filter) && evidenceQuery.hasNextPage;
  return { ...evidenceQuery, ...rowsQuery, hasNextPage };
}
