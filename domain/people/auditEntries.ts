import type { AuditEntry } from '@/domain/audit/types';
import type { Provider, User } from './types';

export function createUserAuditEntry(
  action: AuditEntry['action'],
  user: User,
  details: AuditEntry['details'] = {},
): AuditEntry {
  const { id, fullName } = user;
  return {
    action,
    entity: 'users',
    entityId: id,
    label: fullName,
    subject: { id, fullName },
    details,
  };
}

export function createProviderAuditEntry(
  action: AuditEntry['action'],
  { id, name, accreditationNo }: Provider,
): AuditEntry {
  return { action, entity: 'providers', entityId: id, label: name, details: { accreditationNo } };
}
