import type { RouteTable } from '@/app/navigation/RouteTable';

export type SettingsParamList = {
  Settings: undefined;
};

export const settingsRoutes: Partial<RouteTable<SettingsParamList>> = {};
