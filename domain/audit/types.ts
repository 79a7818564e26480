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

/** One event's position and hash. The hash depends on every earlier event. */
export interface Checkpoint {
  sequenceNumber: number;
  hash: string;
}

/** The last event of a provider's chain. The document id equals providerId. */
export interface AuditHead extends ProviderDocument, Checkpoint {}

/** The last verified event. */
export interface ChainCursor extends Checkpoint {
  id: string;
}

export interface ChainBreak {
  /**
   * `altered`: the event differs from its hashes. `missing`: no event has this sequenceNumber.
   * `out_of_order`: the event is intact but was moved or inserted, or its predecessor was replaced.
   * `checkpoint_mismatch`: the chain is consistent but does not contain the given checkpoint.
   */
  kind: 'altered' | 'missing' | 'out_of_order' | 'checkpoint_mismatch';
  sequenceNumber: number;
  /** The event at the break or, for a missing event, its nearest neighbour. */
  eventId: string | null;
}

export type VerificationResult =
  { status: 'intact'; verifiedCount: number } | { status: 'broken'; chainBreak: ChainBreak };

export type VerificationResponse =
  VerificationResult | { status: 'incomplete'; cursor: ChainCursor; totalCount: number };
