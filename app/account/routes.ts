import type { RouteTable } from '@/app/navigation/RouteTable';

export type AccountParamList = {
  Profile: undefined;
};

export const accountRoutes: Partial<RouteTable<AccountParamList>> = {};
