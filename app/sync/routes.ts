import type { RouteTable } from '@/app/navigation/RouteTable';

export type SyncParamList = {
  SyncQueue: undefined;
};

export const syncRoutes: Partial<RouteTable<SyncParamList>> = {};
