import { addCalendarDays, createTimestamp, type CalendarDate } from '@/domain/common/time';
import type { Filter, Query } from '@/domain/database/query';

/** A null field matches every event. Both dates are inclusive. */
export interface AuditFilter {
  /** Matches the actor and the person whose record changed. */
  personId: string | null;
  entity: string | null;
  fromDate: CalendarDate | null;
  toDate: CalendarDate | null;
}

/** Newest first. */
export function buildAuditLogQuery(filter: AuditFilter): Query<'auditEvents'> {
  const filters: Filter<'auditEvents'>[] = [];
  if (filter.personId) {
    filters.push(['personIds', 'array-contains', filter.personId]);
  }
  if (filter.entity) {
    filters.push(['entity', '==', filter.entity]);
  }
  if (filter.fromDate) {
    filters.push(['at', '>=', createTimestamp(filter.fromDate)]);
  }
  if (filter.toDate) {
    filters.push(['at', '<', createTimestamp(addCalendarDays(filter.toDate, 1))]);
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
