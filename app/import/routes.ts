import type { RouteTable } from '@/app/navigation/RouteTable';
import { ImportLearnersScreen } from './ImportLearnersScreen';
import { ImportModulesScreen } from './ImportModulesScreen';

export type ImportParamList = {
  ImportLearners: { cohortId: string };
  ImportModules: { programmeId: string };
};

export const importRoutes: RouteTable<ImportParamList> = {
  ImportLearners: {
    component: ImportLearnersScreen,
    roles: ['admin'],
    path: 'cohorts/:cohortId/import',
  },
  ImportModules: {
    component: ImportModulesScreen,
    roles: ['admin'],
    path: 'programmes/:programmeId/import',
  },
};
