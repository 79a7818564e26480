import type { RouteTable } from '@/app/navigation/RouteTable';

export type ScheduleParamList = {
  Schedule: undefined;
  SessionDetail: { sessionId: string };
  CohortSessions: { cohortId: string };
};

export const scheduleRoutes: Partial<RouteTable<ScheduleParamList>> = {};
