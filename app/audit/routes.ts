import type { RouteTable } from '@/app/navigation/RouteTable';
import type { ChainBreak } from '@/domain/audit/types';
import { AuditEventScreen } from './AuditEventScreen';
import { AuditLogScreen } from './AuditLogScreen';
import { CheckpointScreen } from './CheckpointScreen';
import { IntegrityCheckScreen } from './IntegrityCheckScreen';

export type AuditParamList = {
  Audit: undefined;
  AuditEvent: { eventId: string; chainBreak?: ChainBreak };
  AuditCheck: undefined;
  AuditCheckpoint: undefined;
};

export const auditRoutes: RouteTable<AuditParamList> = {
  Audit: { component: AuditLogScreen, roles: ['admin'] },
  AuditEvent: { component: AuditEventScreen, roles: ['admin'] },
  AuditCheck: { component: IntegrityCheckScreen, roles: ['admin'] },
  AuditCheckpoint: { component: CheckpointScreen, roles: ['admin'] },
};
