import { getAuditSubject } from '@/domain/audit/pendingEvents';
import type { AuditEntry } from '@/domain/audit/types';
import type { CommandContext, CommandOutcome } from '@/domain/commands/types';
import { AppError } from '@/domain/common/errors';
import { setDocument, updateDocument, type Write } from '@/domain/database/writes';
import { createSessionAuditEntry } from '@/domain/schedule/auditEntries';
import { createSessionNotificationWrite } from '@/domain/schedule/notifications';
import type { Session } from '@/domain/schedule/types';
import { applyStatusChanges } from './counts';
import { createTotalsWrites } from './createTotalsWrites';
import type { Register } from './loadRegister';
import { createRecord } from './records';
import type { RegisterEntry } from './registerEntries';
import { isRegisterTaken } from './registerStatus';
import type { MarkChange } from './schemas';

/** A mark from the phone, with the server's entry for the same learner. */
interface EntryMark extends MarkChange {
  entry: RegisterEntry;
}

interface Submission extends Register {
  marks: EntryMark[];
  reason: string | null;
}

function isChanged({ entry, status }: EntryMark): boolean {
  return entry.record?.status !== status;
}

/** True when the mark would overwrite a status that the phone had not seen. */
function isConflicting(mark: EntryMark): boolean {
  const { record } = mark.entry;
  return record !== null && isChanged(mark) && record.status !== mark.previousStatus;
}

function createRegisterAuditEntry(
  action: AuditEntry['action'],
  { session, marks, reason }: Submission,
): AuditEntry {
  const [firstMark, ...otherMarks] = marks;
  const auditedMarks = marks.map(({ entry, ...mark }) => ({
    learnerName: entry.learnerName,
    ...mark,
  }));
  return {
    ...createSessionAuditEntry(action, session, { marks: auditedMarks }),
    reason: reason ?? undefined,
    subject: otherMarks.length === 0 ? firstMark && getAuditSubject(firstMark.entry) : undefined,
  };
}

function createFacilitatorNotificationWrite(
  name: 'register_conflict' | 'register_incomplete',
  session: Session,
  now: Date,
): Write {
  return createSessionNotificationWrite(
    session,
    {
      id: `${name}_${session.id}`,
      userId: session.facilitatorId,
      enrolmentId: null,
      messageKey: `attendance.${name}`,
    },
    now,
  );
}

function createConflictOutcome(submission: Submission, now: Date): CommandOutcome {
  const { session } = submission;
  return {
    writes: [
      updateDocument('sessions', session.id, { registerConflictAt: now.toISOString() }),
      createFacilitatorNotificationWrite('register_conflict', session, now),
    ],
    auditEntries: [createRegisterAuditEntry('attendance.register_conflict', submission)],
  };
}

async function createAcceptedOutcome(
  submission: Submission,
  context: CommandContext,
): Promise<CommandOutcome> {
  const { session, entries, marks, reason } = submission;
  const changes = marks
    .filter(isChanged)
    .map((mark) => ({ ...mark, previousStatus: mark.entry.record?.status ?? null }));
  const markedEntries = new Set(marks.map((mark) => mark.entry));
  const isComplete = entries.every((entry) => entry.record || markedEntries.has(entry));
  const registerStatus = isComplete ? 'submitted' : 'incomplete';
  if (changes.length === 0 && registerStatus === session.registerStatus) {
    return { writes: [], auditEntries: [] };
  }

  const writes = [
    ...changes.map(({ entry, status }) =>
      setDocument('attendanceRecords', createRecord({ session, entry, status, reason }, context)),
    ),
    ...(await createTotalsWrites(context.reader, session, changes)),
    updateDocument('sessions', session.id, {
      registerStatus,
      attendance: applyStatusChanges(session.attendance, changes),
    }),
  ];
  if (!isComplete) {
    writes.push(createFacilitatorNotificationWrite('register_incomplete', session, context.now));
  }
  const action = reason ? 'attendance.register_edited' : 'attendance.register_submitted';
  return {
    writes,
    auditEntries: [createRegisterAuditEntry(action, { ...submission, marks: changes })],
  };
}

/**
 * Applies all of deviceMarks or, when one conflicts with the server's copy, none of them. The mark
 * of a learner who has left the roster since the phone cached it is dropped.
 */
export async function saveMarks(
  register: Register,
  deviceMarks: MarkChange[],
  reason: string | null,
  context: CommandContext,
): Promise<CommandOutcome> {
  const markByEnrolmentId = new Map(deviceMarks.map((mark) => [mark.enrolmentId, mark]));
  const marks = register.entries.flatMap((entry) => {
    const mark = markByEnrolmentId.get(entry.enrolmentId);
    return mark ? [{ ...mark, entry }] : [];
  });
  if (marks.length === 0 && !isRegisterTaken(register.session)) {
    throw new AppError(
      'attendance.not_on_roster',
      `none of ${deviceMarks.length} marks is on the roster of sessionId ${register.session.id}`,
    );
  }
  const submission = { ...register, marks, reason };
  return marks.some(isConflicting)
    ? createConflictOutcome(submission, context.now)
    : createAcceptedOutcome(submission, context);
}
