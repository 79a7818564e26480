import type { RouteTable } from '@/app/navigation/RouteTable';

export type OverviewParamList = {
  Overview: undefined;
};

export const overviewRoutes: Partial<RouteTable<OverviewParamList>> = {};
