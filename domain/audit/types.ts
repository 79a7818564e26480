import type { Timestamp } from '@/domain/common/time';
import type { JsonValue, PersonReference, ProviderDocument } from '@/domain/common/types';

/** What a command reports about one entity that it changed. */
export interface AuditEntry {
  /** `area.name`. The app shows the text at `auditActions.name` in that area's locale file. */
  action: `${string}.${string}`;
  /** The entity's collection. */
  entity: string;
  entityId: string;
  /** The entity's display name. */
  label: string;
  /** The person whose record changed. */
  subject?: PersonReference;
  reason?: string;
  /** The values that were written. Never an identity number. */
  details: Record<string, JsonValue>;
}

export interface AuditPayload {
  actorName: string;
  label: string;
  subject: PersonReference | null;
  reason: string | null;
  details: Record<string, JsonValue>;
}

/** An event that is committed with its write and not yet linked into the chain. */
export interface PendingAuditEvent extends ProviderDocument {
  actorId: string;
  action: AuditEntry['action'];
  entity: string;
  entityId: string;
  at: Timestamp;
  payload: AuditPayload;
  /** The ids of the actor and the subject, for the filter by person. */
  personIds: string[];
}

export interface AuditEvent extends PendingAuditEvent {
  sequenceNumber: number;
  payloadHash: string;
  prevHash: string;
  hash: string;
}

/** The last event of a provider's chain. The document id equals providerId. */
export interface AuditHead extends ProviderDocument {
  sequenceNumber: number;
  hash: string;
}
