import { assertRole } from '@/domain/commands/authorization';
import { parseInput } from '@/domain/common/parseInput';
import { iteratePages, restrictReaderToProvider } from '@/domain/database/reader';
import type { ServerDatabase } from '@/domain/database/ServerDatabase';
import type { User } from '@/domain/people/types';
import { appendPendingEvents } from './appendPendingEvents';
import { readChainHead } from './chain';
import { findBreakAtEnd, findBreakAtEvent } from './chainBreaks';
import { buildChainQuery } from './queries';
import { verificationRequestSchema } from './schemas';
import type { VerificationResponse } from './types';

/** Events per request. Bounds a request's duration and sets how often the app shows progress. */
export const SEGMENT_SIZE = 2000;

/**
 * Verifies the next SEGMENT_SIZE events of the actor's provider, with one page in memory at a time.
 * The caller repeats the request with the returned cursor while the status is `incomplete`.
 */
export async function verifyChainSegment(
  database: ServerDatabase,
  actor: User,
  request: unknown,
): Promise<VerificationResponse> {
  assertRole(actor, ['admin']);
  const { cursor: startCursor, checkpoint } = parseInput(verificationRequestSchema, request);
  const { providerId } = actor;
  const reader = restrictReaderToProvider(database, providerId);
  const startHead = startCursor
    ? await readChainHead(database, providerId)
    : await appendPendingEvents(database, providerId);
  const startAfter = startCursor ? [startCursor.sequenceNumber, startCursor.id] : undefined;
  const lastSequenceNumber = (startCursor?.sequenceNumber ?? 0) + SEGMENT_SIZE;

  let cursor = startCursor;
  let head = startHead;
  for await (const events of iteratePages(reader, { ...buildChainQuery(), startAfter })) {
    for (const event of events) {
      if (event.sequenceNumber > head.sequenceNumber) {
        // The chain can grow during the check.
        head = await readChainHead(database, providerId);
      }
      const chainBreak = findBreakAtEvent(event, cursor, { head, checkpoint });
      if (chainBreak) {
        return { status: 'broken', chainBreak };
      }
      cursor = { id: event.id, sequenceNumber: event.sequenceNumber, hash: event.hash };
    }
    if (cursor && cursor.sequenceNumber >= lastSequenceNumber) {
      return { status: 'incomplete', cursor, totalCount: head.sequenceNumber };
    }
  }

  const chainBreak = findBreakAtEnd(cursor, { head: startHead, checkpoint });
  return chainBreak
    ? { status: 'broken', chainBreak }
    : { status: 'intact', verifiedCount: cursor?.sequenceNumber ?? 0 };
}
