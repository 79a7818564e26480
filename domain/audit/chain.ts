import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringifyCanonically from 'fast-json-stable-stringify';
import type { DocumentReader } from '@/domain/database/reader';
import type { AuditEvent, Checkpoint, PendingAuditEvent } from './types';

export const EMPTY_CHAIN_HEAD: Checkpoint = { sequenceNumber: 0, hash: '0'.repeat(64) };

function calculateSha256(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

export function calculatePayloadHash(event: PendingAuditEvent): string {
  const { action, actorId, entity, entityId, payload } = event;
  return calculateSha256(stringifyCanonically({ action, actorId, entity, entityId, payload }));
}

export function calculateEventHash(
  event: Pick<AuditEvent, 'prevHash' | 'payloadHash' | 'at'>,
): string {
  return calculateSha256(`${event.prevHash}${event.payloadHash}${event.at}`);
}

/** Returns pendingEvents as the events that follow head, in the given order. */
export function linkEvents(head: Checkpoint, pendingEvents: PendingAuditEvent[]): AuditEvent[] {
  const events: AuditEvent[] = [];
  for (const pendingEvent of pendingEvents) {
    const previous = events.at(-1) ?? head;
    const event = {
      ...pendingEvent,
      sequenceNumber: previous.sequenceNumber + 1,
      prevHash: previous.hash,
      payloadHash: calculatePayloadHash(pendingEvent),
    };
    events.push({ ...event, hash: calculateEventHash(event) });
  }
  return events;
}

export async function readChainHead(
  reader: DocumentReader,
  providerId: string,
): Promise<Checkpoint> {
  const { sequenceNumber, hash } =
    (await reader.getDocument('auditHeads', providerId)) ?? EMPTY_CHAIN_HEAD;
  return { sequenceNumber, hash };
}
