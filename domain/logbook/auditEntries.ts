import { getAuditSubject } from '@/domain/audit/pendingEvents';
import type { AuditEntry } from '@/domain/audit/types';
import type { LogEntry } from './types';

/** Records the entry's whole content, so that the chain shows exactly what was signed. */
export function createLogEntryAuditEntry(
  action: AuditEntry['action'],
  entry: LogEntry,
): AuditEntry {
  const { date, startTime, endTime, breakMinutes, minutes, workplace, moduleTitle, mentorName } =
    entry;
  return {
    action,
    entity: 'logEntries',
    entityId: entry.id,
    label: entry.task,
    subject: getAuditSubject(entry),
    reason: entry.reason ?? undefined,
    details: {
      date,
      startTime,
      endTime,
      breakMinutes,
      minutes,
      workplace,
      moduleTitle,
      mentorName,
    },
  };
}
