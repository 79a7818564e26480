import type { LinkingOptions } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { Role } from '@/domain/people/types';
import { routes, type ParamList } from './routes';
import { TAB_NAMES_BY_ROLE, type TabName } from './tabs';
import type { RootParamList } from './useAppNavigation';

interface RoleRoute<Name> {
  name: Name;
  component: ComponentType;
  path?: string;
}

function getRoleRoute<Name extends keyof ParamList>(name: Name): RoleRoute<Name> {
  const { component, path } = routes[name];
  // RouteTable has checked each component against its params, which the navigator supplies.
  return { name, path, component: component as ComponentType };
}

export function listTabRoutes(role: Role): RoleRoute<TabName>[] {
  return TAB_NAMES_BY_ROLE[role].map(getRoleRoute);
}

/** A route that is a tab for one role can be a stack screen for another. */
export function listStackRoutes(role: Role): RoleRoute<string>[] {
  const tabNames: string[] = TAB_NAMES_BY_ROLE[role];
  return (Object.keys(routes) as (keyof ParamList)[])
    .filter((name) => routes[name].roles.includes(role) && !tabNames.includes(name))
    .map(getRoleRoute);
}

function getPathByName(roleRoutes: RoleRoute<string>[]): Record<string, string> {
  return Object.fromEntries(roleRoutes.flatMap(({ name, path }) => (path ? [[name, path]] : [])));
}

export function createLinkingOptions(role: Role): LinkingOptions<RootParamList> {
  return {
    prefixes: ['khono://'],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: getPathByName(listTabRoutes(role)) },
        ...getPathByName(listStackRoutes(role)),
      },
    },
  };
}
