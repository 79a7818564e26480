import { calculateEventHash, calculatePayloadHash, EMPTY_CHAIN_HEAD } from './chain';
import { getPersonIds } from './pendingEvents';
import type { AuditEvent, ChainBreak, ChainCursor, Checkpoint } from './types';

/** What is known about a chain apart from its events. */
export interface ChainExpectations {
  head: Checkpoint;
  checkpoint: Checkpoint | null;
}

export function isEventIntact(event: AuditEvent): boolean {
  return (
    event.payloadHash === calculatePayloadHash(event) &&
    event.hash === calculateEventHash(event) &&
    // personIds is not hashed, and a change to it would hide the event from the filter by person.
    JSON.stringify(event.personIds) ===
      JSON.stringify(getPersonIds(event.actorId, event.payload.subject))
  );
}

function contradictsCheckpoint(event: AuditEvent, checkpoint: Checkpoint | null): boolean {
  return event.sequenceNumber === checkpoint?.sequenceNumber && event.hash !== checkpoint.hash;
}

function getBreakKind(
  event: AuditEvent,
  previous: Checkpoint,
  { head, checkpoint }: ChainExpectations,
): ChainBreak['kind'] | null {
  const expectedSequenceNumber = previous.sequenceNumber + 1;
  if (event.sequenceNumber > expectedSequenceNumber) {
    return 'missing';
  }
  if (!isEventIntact(event)) {
    return 'altered';
  }
  if (
    event.sequenceNumber !== expectedSequenceNumber ||
    event.sequenceNumber > head.sequenceNumber ||
    event.prevHash !== previous.hash
  ) {
    return 'out_of_order';
  }
  if (contradictsCheckpoint(event, head)) {
    return 'altered';
  }
  return contradictsCheckpoint(event, checkpoint) ? 'checkpoint_mismatch' : null;
}

/** Checks the event that follows cursor. */
export function findBreakAtEvent(
  event: AuditEvent,
  cursor: ChainCursor | null,
  expectations: ChainExpectations,
): ChainBreak | null {
  const previous = cursor ?? EMPTY_CHAIN_HEAD;
  const kind = getBreakKind(event, previous, expectations);
  return kind && { kind, sequenceNumber: previous.sequenceNumber + 1, eventId: event.id };
}

/** Checks that a chain whose last event is cursor has not been shortened. */
export function findBreakAtEnd(
  cursor: ChainCursor | null,
  { head, checkpoint }: ChainExpectations,
): ChainBreak | null {
  const eventCount = cursor?.sequenceNumber ?? 0;
  if (eventCount < head.sequenceNumber) {
    return { kind: 'missing', sequenceNumber: eventCount + 1, eventId: cursor?.id ?? null };
  }
  if (checkpoint && eventCount < checkpoint.sequenceNumber) {
    const { sequenceNumber } = checkpoint;
    return { kind: 'checkpoint_mismatch', sequenceNumber, eventId: null };
  }
  return null;
}
