import type { AuditEntry } from '@/domain/audit/types';
import type { Cohort, Programme } from './types';

export function createProgrammeAuditEntry(
  action: AuditEntry['action'],
  { id, title, qualificationCode, nqfLevel, creditsRequired, wilHoursRequired }: Programme,
): AuditEntry {
  const details = { qualificationCode, nqfLevel, creditsRequired, wilHoursRequired };
  return { action, entity: 'programmes', entityId: id, label: title, details };
}

export function createCohortAuditEntry(
  action: AuditEntry['action'],
  { id, name, programmeTitle }: Cohort,
): AuditEntry {
  return { action, entity: 'cohorts', entityId: id, label: name, details: { programmeTitle } };
}
