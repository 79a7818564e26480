import type { RouteTable } from '@/app/navigation/RouteTable';
import { CohortSessionsScreen } from './CohortSessionsScreen';
import { EditSessionScreen } from './EditSessionScreen';
import { NewSessionScreen } from './NewSessionScreen';
import { ScheduleScreen } from './ScheduleScreen';
import { SessionDetailScreen } from './SessionDetailScreen';

export type ScheduleParamList = {
  Schedule: undefined;
  SessionDetail: { sessionId: string };
  CohortSessions: { cohortId: string };
  NewSession: { cohortId: string };
  EditSession: { sessionId: string };
};

export const scheduleRoutes: RouteTable<ScheduleParamList> = {
  Schedule: { component: ScheduleScreen, roles: ['learner', 'facilitator'], path: 'schedule' },
  SessionDetail: {
    component: SessionDetailScreen,
    roles: ['learner', 'facilitator', 'admin'],
    path: 'sessions/:sessionId',
  },
  CohortSessions: {
    component: CohortSessionsScreen,
    roles: ['admin'],
    path: 'cohorts/:cohortId/sessions',
  },
  NewSession: { component: NewSessionScreen, roles: ['admin'] },
  EditSession: { component: EditSessionScreen, roles: ['admin'] },
};
