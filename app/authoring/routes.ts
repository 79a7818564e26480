import type { RouteTable } from '@/app/navigation/RouteTable';
import { AUTHOR_ROLES } from '@/domain/authoring/permissions';
import { ContentScreen } from './ContentScreen';
import { LessonFormScreen } from './LessonFormScreen';
import { ModuleContentScreen } from './ModuleContentScreen';
import { ModuleFormScreen } from './ModuleFormScreen';
import { ProgrammeModulesScreen } from './ProgrammeModulesScreen';

export type AuthoringParamList = {
  Content: undefined;
  ProgrammeModules: { programmeId: string };
  ModuleContent: { moduleId: string };
  ModuleForm: { programmeId: string; moduleId?: string };
  LessonForm: { moduleId: string; lessonId?: string };
};

export const authoringRoutes: RouteTable<AuthoringParamList> = {
  Content: { component: ContentScreen, roles: ['facilitator'] },
  ProgrammeModules: {
    component: ProgrammeModulesScreen,
    roles: AUTHOR_ROLES,
    path: 'programmes/:programmeId/modules',
  },
  ModuleContent: { component: ModuleContentScreen, roles: AUTHOR_ROLES, path: 'modules/:moduleId' },
  ModuleForm: { component: ModuleFormScreen, roles: AUTHOR_ROLES },
  LessonForm: { component: LessonFormScreen, roles: AUTHOR_ROLES },
};
