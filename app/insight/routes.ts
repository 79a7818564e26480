import type { RouteTable } from '@/app/navigation/RouteTable';
import { CohortInsightScreen } from './CohortInsightScreen';

export type InsightParamList = {
  CohortInsight: { cohortId: string };
};

export const insightRoutes: RouteTable<InsightParamList> = {
  CohortInsight: {
    component: CohortInsightScreen,
    roles: ['facilitator', 'admin'],
    path: 'cohorts/:cohortId/insight',
  },
};
