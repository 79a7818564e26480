import type { RouteTable } from '@/app/navigation/RouteTable';
import { ExportsScreen } from './ExportsScreen';
import { RegisterExportScreen } from './RegisterExportScreen';

export type ExportsParamList = {
  Exports: undefined;
  RegisterExport: { cohortId: string; cohortName: string };
};

export const exportsRoutes: RouteTable<ExportsParamList> = {
  Exports: { component: ExportsScreen, roles: ['admin'], path: 'exports' },
  RegisterExport: { component: RegisterExportScreen, roles: ['facilitator', 'admin'] },
};
