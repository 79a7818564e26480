import { onDocumentCreated } from 'firebase-functions/firestore';
import { appendPendingEvents } from '@/domain/audit/appendPendingEvents';
import { database } from '../common/database';

/** Runs one invocation at a time, so that invocations do not contend for a chain's head. */
export const appendPendingAuditEvents = onDocumentCreated(
  { document: 'pendingAuditEvents/{eventId}', retry: true, maxInstances: 1, concurrency: 1 },
  async ({ params }) => {
    // The first invocation of a burst appends every event, and the others end after this read.
    const pendingEvent = await database.getDocument('pendingAuditEvents', params.eventId);
    if (pendingEvent) {
      await appendPendingEvents(database, pendingEvent.providerId);
    }
  },
);
