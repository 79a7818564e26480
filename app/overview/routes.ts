import type { RouteTable } from '@/app/navigation/RouteTable';
import { OverviewScreen } from './OverviewScreen';

export type OverviewParamList = {
  Overview: undefined;
};

export const overviewRoutes: RouteTable<OverviewParamList> = {
  Overview: { component: OverviewScreen, roles: ['admin'] },
};
