import type { AuditEntry } from '@/domain/audit/types';
import type { Lesson, Module } from '@/domain/learning/types';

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

export function createLessonAuditEntry(action: AuditEntry['action'], lesson: Lesson): AuditEntry {
  const { moduleId, order, status, body, attachments } = lesson;
  return {
    action,
    entity: 'lessons',
    entityId: lesson.id,
    label: lesson.title,
    details: {
      moduleId,
      order,
      status,
      characterCount: body.length,
      attachments: attachments.map((attachment) => attachment.name),
    },
  };
}
