import type { RouteTable } from '@/app/navigation/RouteTable';

export type ExportsParamList = {
  Exports: undefined;
};

export const exportsRoutes: Partial<RouteTable<ExportsParamList>> = {};
