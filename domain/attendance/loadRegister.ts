import type { CommandContext } from '@/domain/commands/types';
import { AppError } from '@/domain/common/errors';
import { getCalendarDate } from '@/domain/common/time';
import { requireDocument } from '@/domain/database/reader';
import { assertNotCancelled } from '@/domain/schedule/assertNotCancelled';
import type { Session } from '@/domain/schedule/types';
import { buildRegisterQuery, buildRosterQuery } from './queries';
import { listRegisterEntries, type RegisterEntry } from './registerEntries';
import { isRegisterOpen } from './registerStatus';

export interface Register {
  session: Session;
  entries: RegisterEntry[];
}

/** Returns the server's copy of a register. Throws unless the actor may mark it now. */
export async function loadRegister(
  sessionId: string,
  { actor, now, reader }: CommandContext,
): Promise<Register> {
  const session = await requireDocument(reader, 'sessions', sessionId);
  if (session.facilitatorId !== actor.id) {
    throw new AppError(
      'attendance.not_facilitator',
      `actorId ${actor.id} does not facilitate sessionId ${sessionId}`,
    );
  }
  assertNotCancelled(session);
  if (!isRegisterOpen(session, getCalendarDate(now))) {
    throw new AppError(
      'attendance.session_in_future',
      `sessionId ${sessionId} has start ${session.start}, on a later date than now ${now.toISOString()}`,
    );
  }
  const [enrolments, records] = await Promise.all([
    reader.listDocuments(buildRosterQuery(session.cohortId)),
    reader.listDocuments(buildRegisterQuery(sessionId, actor)),
  ]);
  return { session, entries: listRegisterEntries(session, enrolments, records) };
}
