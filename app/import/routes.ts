import type { RouteTable } from '@/app/navigation/RouteTable';

export type ImportParamList = {
  ImportLearners: { cohortId: string };
  ImportModules: { programmeId: string };
};

export const importRoutes: Partial<RouteTable<ImportParamList>> = {};
