import type { RouteTable } from '@/app/navigation/RouteTable';

export type AuthoringParamList = {
  Content: undefined;
  ProgrammeModules: { programmeId: string };
};

export const authoringRoutes: Partial<RouteTable<AuthoringParamList>> = {};
