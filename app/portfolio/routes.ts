import type { RouteTable } from '@/app/navigation/RouteTable';
import type { Role } from '@/domain/people/types';
import { EvidenceDetailScreen } from './EvidenceDetailScreen';
import { EvidenceFormScreen } from './EvidenceFormScreen';
import { EvidenceHistoryScreen } from './EvidenceHistoryScreen';
import { EvidenceQueueScreen } from './EvidenceQueueScreen';
import { EvidenceReviewScreen, type EvidenceReviewParams } from './EvidenceReviewScreen';
import { PortfolioScreen } from './PortfolioScreen';

export type PortfolioParamList = {
  Portfolio: undefined;
  /** Opens unsent evidence, starts the next version of returned evidence, or starts a new item. */
  EvidenceForm: { draftId?: string; returnedEvidenceId?: string; moduleId?: string; task?: string };
  EvidenceDetail: { evidenceId: string };
  EvidenceHistory: { itemId: string; learnerId: string; initialVersion: number };
  EvidenceQueue: undefined;
  EvidenceReview: EvidenceReviewParams;
};

const READER_ROLES: Role[] = ['learner', 'assessor', 'admin'];

export const portfolioRoutes: RouteTable<PortfolioParamList> = {
  Portfolio: { component: PortfolioScreen, roles: ['learner'], path: 'portfolio' },
  EvidenceForm: { component: EvidenceFormScreen, roles: ['learner'] },
  EvidenceDetail: {
    component: EvidenceDetailScreen,
    roles: READER_ROLES,
    path: 'evidence/:evidenceId',
  },
  EvidenceHistory: { component: EvidenceHistoryScreen, roles: READER_ROLES },
  EvidenceQueue: { component: EvidenceQueueScreen, roles: ['assessor'] },
  EvidenceReview: { component: EvidenceReviewScreen, roles: ['assessor'] },
};
