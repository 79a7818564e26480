import type { RouteTable } from '@/app/navigation/RouteTable';

export type AttendanceParamList = {
  Today: undefined;
  CohortLearners: undefined;
  Register: { sessionId: string };
  Attendance: { enrolmentId: string };
};

export const attendanceRoutes: Partial<RouteTable<AttendanceParamList>> = {};
