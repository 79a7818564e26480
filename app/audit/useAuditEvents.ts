import { useIsFocused } from '@react-navigation/native';
import type { Loadable, PagedLoadable } from '@/components/Loadable';
import { mapLoadable } from '@/contexts/data/loadables';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { isEventIntact } from '@/domain/audit/chainBreaks';
import { buildAuditLogQuery, type AuditFilter } from '@/domain/audit/queries';
import { sanitizeEvent } from '@/domain/audit/sanitizeEvent';
import type { AuditEvent } from '@/domain/audit/types';

/** Listens only while the screen is focused, because every write in the provider adds an event. */
export function useAuditLog(filter: AuditFilter): PagedLoadable<AuditEvent> {
  const eventsQuery = usePagedDocuments(buildAuditLogQuery(filter), { isLive: useIsFocused() });
  return { ...eventsQuery, data: eventsQuery.data?.map(sanitizeEvent) };
}

export function useAuditEvent(eventId: string): Loadable<{ event: AuditEvent; isIntact: boolean }> {
  return mapLoadable(useRequiredDocument('auditEvents', eventId), (storedEvent) => ({
    event: sanitizeEvent(storedEvent),
    isIntact: isEventIntact(storedEvent),
  }));
}
