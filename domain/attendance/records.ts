import type { CommandContext } from '@/domain/commands/types';
import type { Session } from '@/domain/schedule/types';
import type { RegisterEntry } from './registerEntries';
import type { AttendanceRecord, AttendanceStatus, RecordSessionFields } from './types';

export function getRecordSessionFields(session: Session): RecordSessionFields {
  return {
    sessionId: session.id,
    sessionTitle: session.title,
    sessionType: session.type,
    sessionStart: session.start,
    cohortId: session.cohortId,
    facilitatorId: session.facilitatorId,
  };
}

interface RecordInput {
  session: Session;
  entry: RegisterEntry;
  status: AttendanceStatus;
  reason: string | null;
}

/** Replacing the entry's record appends to its edits. */
export function createRecord(
  { session, entry, status, reason }: RecordInput,
  { actor, now }: CommandContext,
): AttendanceRecord {
  const { record: previousRecord, ...learnerFields } = entry;
  const markedAt = now.toISOString();
  const edits =
    previousRecord && reason
      ? [
          ...previousRecord.edits,
          {
            previousStatus: previousRecord.status,
            status,
            reason,
            editedByName: actor.fullName,
            editedAt: markedAt,
          },
        ]
      : [];
  return {
    ...learnerFields,
    ...getRecordSessionFields(session),
    id: `${session.id}_${entry.enrolmentId}`,
    status,
    markedBy: actor.id,
    markedByName: actor.fullName,
    markedAt,
    editReason: edits.at(-1)?.reason ?? null,
    edits,
  };
}
