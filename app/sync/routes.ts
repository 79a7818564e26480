import type { RouteTable } from '@/app/navigation/RouteTable';
import { ROLES } from '@/domain/people/types';
import { SyncQueueScreen } from './SyncQueueScreen';

export type SyncParamList = { SyncQueue: undefined };

export const syncRoutes: RouteTable<SyncParamList> = {
  SyncQueue: { component: SyncQueueScreen, roles: ROLES },
};
