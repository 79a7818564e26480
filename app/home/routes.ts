import type { RouteTable } from '@/app/navigation/RouteTable';
import { HomeScreen } from './HomeScreen';

export type HomeParamList = {
  Home: undefined;
};

export const homeRoutes: Partial<RouteTable<HomeParamList>> = {
  Home: { component: HomeScreen, roles: ['learner'] },
};
