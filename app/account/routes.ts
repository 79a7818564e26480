import type { RouteTable } from '@/app/navigation/RouteTable';
import { ROLES } from '@/domain/people/types';
import { ProfileScreen } from './ProfileScreen';

export type AccountParamList = {
  Profile: undefined;
};

export const accountRoutes: RouteTable<AccountParamList> = {
  Profile: { component: ProfileScreen, roles: ROLES, path: 'profile' },
};
