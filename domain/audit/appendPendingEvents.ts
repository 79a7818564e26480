import { restrictQueryToProvider } from '@/domain/database/query';
import type { ServerDatabase } from '@/domain/database/ServerDatabase';
import { deleteDocument, setDocument, type Write } from '@/domain/database/writes';
import { linkEvents, readChainHead } from './chain';
import { buildPendingEventsQuery } from './queries';
import type { Checkpoint, PendingAuditEvent } from './types';

/** Keeps a commit under Firestore's 10 MiB even when each event holds a whole 256 KiB request. */
const BATCH_SIZE = 30;

/** Returns the writes that move pendingEvents into the chain that ends at head. */
export function createAppendWrites(
  providerId: string,
  head: Checkpoint,
  pendingEvents: PendingAuditEvent[],
): Write[] {
  const events = linkEvents(head, pendingEvents);
  const { sequenceNumber, hash } = events.at(-1) ?? head;
  return [
    ...events.map((event) => setDocument('auditEvents', event)),
    ...events.map((event) => deleteDocument('pendingAuditEvents', event.id)),
    setDocument('auditHeads', { id: providerId, providerId, sequenceNumber, hash }),
  ];
}

/** Appends all of a provider's pending events and returns the head. Safe to run concurrently. */
export async function appendPendingEvents(
  database: ServerDatabase,
  providerId: string,
): Promise<Checkpoint> {
  const pendingQuery = restrictQueryToProvider(buildPendingEventsQuery(), providerId);
  while (true) {
    const head = await readChainHead(database, providerId);
    // Inside the transaction, this query would block every command that adds a pending event.
    const pendingEvents = await database.listDocuments({ ...pendingQuery, limit: BATCH_SIZE });
    if (pendingEvents.length === 0) {
      return readChainHead(database, providerId);
    }
    await database.runTransaction(async (reader) => {
      // Every append moves the head, so an unchanged head shows that the events are still pending.
      const isHeadUnchanged = (await readChainHead(reader, providerId)).hash === head.hash;
      const writes = isHeadUnchanged ? createAppendWrites(providerId, head, pendingEvents) : [];
      return { writes, result: undefined };
    });
  }
}
