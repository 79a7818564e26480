import type { AuditEntry } from '@/domain/audit/types';
import { getSessionTimes } from './sessionDetails';
import type { Session } from './types';

export function createSessionAuditEntry(
  action: AuditEntry['action'],
  session: Session,
  extraDetails: AuditEntry['details'] = {},
): AuditEntry {
  const { cohortName, type, venue, moduleTitle, facilitatorId, facilitatorName } = session;
  return {
    action,
    entity: 'sessions',
    entityId: session.id,
    label: session.title,
    details: {
      ...getSessionTimes(session),
      cohortName,
      type,
      venue,
      moduleTitle,
      facilitatorId,
      facilitatorName,
      ...extraDetails,
    },
  };
}
