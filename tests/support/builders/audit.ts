import { sampleUserByRole } from '@/demo/sampleData/users';
import { createAppendWrites } from '@/domain/audit/appendPendingEvents';
import { EMPTY_CHAIN_HEAD } from '@/domain/audit/chain';
import { createPendingEventWrite } from '@/domain/audit/pendingEvents';
import { NOW } from '../testServer';

/** A mentor's approval with the id `event-${eventNumber}`, eventNumber seconds after NOW. */
export function buildPendingEvent(eventNumber, overrides = {}) {
  const {
    id = `event-${eventNumber}`,
    actor = sampleUserByRole.mentor,
    at = new Date(NOW.getTime() + eventNumber * 1000),
    ...entryOverrides
  } = overrides;
  const entry = {
    action: 'signOff.entry_approved',
    entity: 'logEntries',
    entityId: `entry-${eventNumber}`,
    label: `Task ${eventNumber}`,
    subject: sampleUserByRole.learner,
    details: { date: '2027-01-07', minutes: 240 },
    ...entryOverrides,
  };
  return createPendingEventWrite(id, entry, actor, new Date(at)).data;
}

/** Returns the events numbered 1 to eventCount. */
export function buildPendingEvents(eventCount) {
  return Array.from({ length: eventCount }, (_, index) => buildPendingEvent(index + 1));
}

/** Returns the writes that store pendingEvents as their provider's whole chain. */
export function buildChainWrites(pendingEvents) {
  return createAppendWrites(pendingEvents[0].providerId, EMPTY_CHAIN_HEAD, pendingEvents);
}
