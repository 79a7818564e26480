import type { RouteTable } from '@/app/navigation/RouteTable';
import { HomeScreen } from './HomeScreen';

export type HomeParamList = {
  Home: undefined;
};

export const homeRoutes: RouteTable<HomeParamList> = {
  Home: { component: HomeScreen, roles: ['learner'] },
};
