import type { ComponentType } from 'react';
import type { Role } from '@/domain/people/types';

export interface RouteDefinition<Params = never> {
  component: ComponentType<{ route: { params: Params } }>;
  /** The route exists only for these roles. */
  roles: readonly Role[];
  /** The route's address after `khono://`, such as `sessions/:sessionId`. */
  path?: string;
}

export type RouteTable<ParamList> = { [Name in keyof ParamList]: RouteDefinition<ParamList[Name]> };
