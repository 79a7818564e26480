import type { RouteTable } from '@/app/navigation/RouteTable';

export type PortfolioParamList = {
  Portfolio: undefined;
  EvidenceQueue: undefined;
  EvidenceForm: { draftId?: string };
  EvidenceDetail: { evidenceId: string };
};

export const portfolioRoutes: Partial<RouteTable<PortfolioParamList>> = {};
