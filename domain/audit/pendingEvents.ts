import type { PersonReference, TrainingRecord } from '@/domain/common/types';
import { removeDuplicates } from '@/domain/common/arrays';
import { setDocument, type Write } from '@/domain/database/writes';
import type { AuditEntry } from './types';

export interface AuditActor extends PersonReference {
  providerId: string;
}

export function getAuditSubject(
  record: Pick<TrainingRecord, 'learnerId' | 'learnerName'>,
): PersonReference {
  return { id: record.learnerId, fullName: record.learnerName };
}

export function getPersonIds(actorId: string, subject: PersonReference | null): string[] {
  return removeDuplicates([actorId, subject?.id ?? actorId]);
}

export function createPendingEventWrite(
  eventId: string,
  entry: AuditEntry,
  actor: AuditActor,
  now: Date,
): Write {
  // Callers may pass a whole user document as the subject; only these two fields are recorded.
  const subject = entry.subject ? { id: entry.subject.id, fullName: entry.subject.fullName } : null;
  return setDocument('pendingAuditEvents', {
    id: eventId,
    providerId: actor.providerId,
    actorId: actor.id,
    action: entry.action,
    entity: entry.entity,
    entityId: entry.entityId,
    at: now.toISOString(),
    payload: {
      actorName: actor.fullName,
      label: entry.label,
      subject,
      reason: entry.reason ?? null,
      details: entry.details,
    },
    personIds: getPersonIds(actor.id, subject),
  });
}
