import type { RouteTable } from '@/app/navigation/RouteTable';
import { ROLES } from '@/domain/people/types';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsRoutes: RouteTable<NotificationsParamList> = {
  Notifications: { component: NotificationsScreen, roles: ROLES, path: 'notifications' },
};
