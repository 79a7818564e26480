import type { RouteTable } from '@/app/navigation/RouteTable';
import { CohortDetailScreen } from './CohortDetailScreen';
import { EditProgrammeScreen } from './EditProgrammeScreen';
import { NewProgrammeScreen } from './NewProgrammeScreen';
import { ProgrammeDetailScreen } from './ProgrammeDetailScreen';
import { ProgrammesScreen } from './ProgrammesScreen';

export type ProgrammesParamList = {
  Programmes: undefined;
  ProgrammeDetail: { programmeId: string };
  NewProgramme: undefined;
  EditProgramme: { programmeId: string };
  CohortDetail: { cohortId: string };
};

export const programmesRoutes: RouteTable<ProgrammesParamList> = {
  Programmes: { component: ProgrammesScreen, roles: ['admin'], path: 'programmes' },
  ProgrammeDetail: {
    component: ProgrammeDetailScreen,
    roles: ['admin'],
    path: 'programmes/:programmeId',
  },
  NewProgramme: { component: NewProgrammeScreen, roles: ['admin'] },
  EditProgramme: { component: EditProgrammeScreen, roles: ['admin'] },
  CohortDetail: { component: CohortDetailScreen, roles: ['admin'], path: 'cohorts/:cohortId' },
};
