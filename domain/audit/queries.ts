import { addCalendarDays, createTimestamp, type CalendarDate } from '@/domain/common/time';
import type { PersonReference } from '@/domain/common/types';
import type { Filter, Query } from '@/domain/database/query';

/** Both dates are inclusive. */
export interface Period {
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

/** A null field matches every event. */
export interface AuditFilter {
  /** Matches the actor and the person whose record changed. */
  person: PersonReference | null;
  entity: string | null;
  period: Period | null;
}

/** Newest first. */
export function buildAuditLogQuery({ person, entity, period }: AuditFilter): Query<'auditEvents'> {
  const filters: Filter<'auditEvents'>[] = [];
  if (person) {
    filters.push(['personIds', 'array-contains', person.id]);
  }
  if (entity) {
    filters.push(['entity', '==', entity]);
  }
  if (period) {
    filters.push(['at', '>=', createTimestamp(period.fromDate)]);
    filters.push(['at', '<', createTimestamp(addCalendarDays(period.toDate, 1))]);
  }
  return {
    collection: 'auditEvents',
    filters,
    orderBy: [
      ['at', 'desc'],
      ['sequenceNumber', 'desc'],
    ],
  };
}

export function buildChainQuery(): Query<'auditEvents'> {
  return { collection: 'auditEvents', filters: [], orderBy: [['sequenceNumber', 'asc']] };
}

export function buildPendingEventsQuery(): Query<'pendingAuditEvents'> {
  return { collection: 'pendingAuditEvents', filters: [], orderBy: [['at', 'asc']] };
}
