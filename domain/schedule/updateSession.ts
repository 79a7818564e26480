import * as z from 'zod/mini';
import { buildRegisterQuery } from '@/domain/attendance/queries';
import { getRecordSessionFields } from '@/domain/attendance/records';
import { isRegisterTaken } from '@/domain/attendance/registerStatus';
import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandContext } from '@/domain/commands/types';
import { AppError } from '@/domain/common/errors';
import { idSchema } from '@/domain/common/schemas';
import { addCalendarDays, countDaysBetween, getCalendarDate } from '@/domain/common/time';
import type { DocumentReader } from '@/domain/database/reader';
import { setDocument, updateDocument, type Write } from '@/domain/database/writes';
import { createSessionAuditEntry } from './auditEntries';
import { createReassignmentWrites, requireActiveFacilitator } from './facilitators';
import { createChangeNotificationWrites, type SessionChange } from './notifications';
import { seriesScopeSchema, sessionDetailsSchema, type SessionDetails } from './schemas';
import { loadSessionsInScope } from './series';
import { createTimeFields, getSessionTimes, loadModuleFields } from './sessionDetails';
import type { Session } from './types';

/** The roster depends on the date, so a taken register would not fit another one. */
function assertDateChangeAllowed(session: Session, { date }: SessionDetails): void {
  if (isRegisterTaken(session) && date !== getCalendarDate(session.start)) {
    throw new AppError(
      'schedule.date_locked',
      `sessionId ${session.id} has a register and cannot move to date ${date}`,
    );
  }
}

async function loadEditedFields(
  reader: DocumentReader,
  edited: Session,
  { type, title, venue, moduleId }: SessionDetails,
): Promise<Partial<Session>> {
  return {
    ...(type !== edited.type && { type }),
    ...(title !== edited.title && { title }),
    ...(venue !== edited.venue && { venue }),
    ...(moduleId !== edited.moduleId &&
      (await loadModuleFields(reader, moduleId, edited.programmeId))),
  };
}

/** Moves session by as many days as the edited session moves, and to its new times if it has any. */
function getMovedTimeFields(
  session: Session,
  edited: Session,
  details: SessionDetails,
): Pick<Session, 'start' | 'end'> {
  const { date, startTime, endTime } = getSessionTimes(edited);
  const hasNewTimes = details.startTime !== startTime || details.endTime !== endTime;
  return createTimeFields({
    ...(hasNewTimes ? details : getSessionTimes(session)),
    date: addCalendarDays(getCalendarDate(session.start), countDaysBetween(date, details.date)),
  });
}

function isMoved({ previous, updated }: SessionChange): boolean {
  return (
    previous.start !== updated.start ||
    previous.end !== updated.end ||
    previous.venue !== updated.venue
  );
}

async function createRecordWrites(
  session: Session,
  { actor, reader }: CommandContext,
): Promise<Write[]> {
  const records = await reader.listDocuments(buildRegisterQuery(session.id, actor));
  return records.map(({ id }) =>
    updateDocument('attendanceRecords', id, getRecordSessionFields(session)),
  );
}

/** Later sessions in scope take only the values that changed, so their own exceptions remain. */
export const updateSession = defineCommand({
  roles: ['admin'],
  inputSchema: z.object({
    sessionId: idSchema,
    scope: seriesScopeSchema,
    details: sessionDetailsSchema,
  }),
  async execute({ sessionId, scope, details }, context) {
    const { reader } = context;
    const sessions = await loadSessionsInScope(reader, sessionId, scope);
    const [edited] = sessions;
    assertDateChangeAllowed(edited, details);

    const editedFields = await loadEditedFields(reader, edited, details);
    const writes: Write[] = [];
    if (details.facilitatorId !== edited.facilitatorId) {
      const facilitator = await requireActiveFacilitator(reader, details.facilitatorId);
      editedFields.facilitatorId = facilitator.id;
      editedFields.facilitatorName = facilitator.fullName;
      writes.push(
        ...(await createReassignmentWrites(reader, facilitator, edited.cohortId, sessions)),
      );
    }

    const changes = sessions.map((previous) => ({
      previous,
      updated: { ...previous, ...editedFields, ...getMovedTimeFields(previous, edited, details) },
    }));
    for (const { updated } of changes) {
      writes.push(setDocument('sessions', updated));
      if (isRegisterTaken(updated)) {
        writes.push(...(await createRecordWrites(updated, context)));
      }
    }
    writes.push(
      ...(await createChangeNotificationWrites('moved', changes.filter(isMoved), context)),
    );
    return {
      writes,
      auditEntries: changes.map(({ updated }) =>
        createSessionAuditEntry('schedule.session_updated', updated),
      ),
    };
  },
});
