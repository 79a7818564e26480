import type { RouteTable } from '@/app/navigation/RouteTable';

export type PeopleParamList = {
  People: undefined;
  PersonDetail: { userId: string };
};

export const peopleRoutes: Partial<RouteTable<PeopleParamList>> = {};
