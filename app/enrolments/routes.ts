import type { RouteTable } from '@/app/navigation/RouteTable';

export type EnrolmentsParamList = {
  EnrolmentDetail: { enrolmentId: string };
};

export const enrolmentsRoutes: Partial<RouteTable<EnrolmentsParamList>> = {};
