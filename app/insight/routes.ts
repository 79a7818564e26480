import type { RouteTable } from '@/app/navigation/RouteTable';

export type InsightParamList = {
  CohortInsight: { cohortId: string };
};

export const insightRoutes: Partial<RouteTable<InsightParamList>> = {};
