import type { AuditEntry } from '@/domain/audit/types';
import type { Module } from '@/domain/learning/types';

export function createModuleAuditEntry(action: AuditEntry['action'], module: Module): AuditEntry {
  const { programmeId, moduleCode, kind, credits, tasks, order, status } = module;
  return {
    action,
    entity: 'modules',
    entityId: module.id,
    label: module.title,
    details: { programmeId, moduleCode, kind, credits, tasks, order, status },
  };
}
