import type { RouteTable } from '@/app/navigation/RouteTable';
import { AttendanceScreen } from './AttendanceScreen';
import { CohortLearnersScreen } from './CohortLearnersScreen';
import { LearnersAtRiskScreen } from './LearnersAtRiskScreen';
import { OverdueRegistersScreen } from './OverdueRegistersScreen';
import { RegisterScreen } from './register/RegisterScreen';
import { TodayScreen } from './TodayScreen';

export type AttendanceParamList = {
  Today: undefined;
  CohortLearners: undefined;
  Register: { sessionId: string };
  Attendance: { enrolmentId: string };
  OverdueRegisters: undefined;
  LearnersAtRisk: undefined;
};

export const attendanceRoutes: RouteTable<AttendanceParamList> = {
  Today: { component: TodayScreen, roles: ['facilitator'] },
  CohortLearners: { component: CohortLearnersScreen, roles: ['facilitator'] },
  Register: {
    component: RegisterScreen,
    roles: ['facilitator', 'admin'],
    path: 'sessions/:sessionId/register',
  },
  Attendance: {
    component: AttendanceScreen,
    roles: ['learner', 'facilitator', 'admin'],
    path: 'attendance/:enrolmentId',
  },
  OverdueRegisters: {
    component: OverdueRegistersScreen,
    roles: ['admin'],
    path: 'overdue-registers',
  },
  LearnersAtRisk: { component: LearnersAtRiskScreen, roles: ['admin'], path: 'learners-at-risk' },
};
