import type { RouteTable } from '@/app/navigation/RouteTable';

export type AuditParamList = {
  Audit: undefined;
};

export const auditRoutes: Partial<RouteTable<AuditParamList>> = {};
