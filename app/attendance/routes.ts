import type { RouteTable } from '@/app/navigation/RouteTable';

export type AttendanceParamList = {
  Today: undefined;
  CohortLearners: undefined;
  Register: { sessionId: string };
  Attendance: { enrolmentId: string };
  OverdueRegisters: undefined;
  LearnersAtRisk: undefined;
};

export const attendanceRoutes: Partial<RouteTable<AttendanceParamList>> = {};
