import type { RouteTable } from '@/app/navigation/RouteTable';
import { ROLES } from '@/domain/people/types';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  Privacy: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {
  Settings: { component: SettingsScreen, roles: ROLES, path: 'settings' },
  Privacy: { component: PrivacyScreen, roles: ROLES, path: 'privacy' },
};
