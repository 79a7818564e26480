import type { RouteTable } from '@/app/navigation/RouteTable';

export type ProgrammesParamList = {
  Programmes: undefined;
};

export const programmesRoutes: Partial<RouteTable<ProgrammesParamList>> = {};
