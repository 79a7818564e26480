import type { RouteTable } from '@/app/navigation/RouteTable';

export type NotificationsParamList = {
  Notifications: undefined;
};

export const notificationsRoutes: Partial<RouteTable<NotificationsParamList>> = {};
