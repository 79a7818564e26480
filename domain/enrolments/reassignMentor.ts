import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandContext } from '@/domain/commands/types';
import { removeDuplicates } from '@/domain/common/arrays';
import { AppError } from '@/domain/common/errors';
import type { PersonReference } from '@/domain/common/types';
import { requireDocument } from '@/domain/database/reader';
import { setDocument, updateDocument } from '@/domain/database/writes';
import { createLogEntryAuditEntry } from '@/domain/logbook/auditEntries';
import { createMentorshipWrite } from '@/domain/logbook/mentorships';
import { createSignOffRequestWrite } from '@/domain/logbook/notifications';
import type { LogEntry } from '@/domain/logbook/types';
import { mergeOutcomes, type Changes } from '@/domain/people/mergeOutcomes';
import { buildPendingEntriesQuery } from '@/domain/signOff/queries';
import { createEnrolmentAuditEntry, createEnrolmentWrites } from './enrolmentWrites';
import { assignMentors, createMentorshipRemovalWrites, requireActiveMentor } from './mentors';
import { reassignmentSchema } from './schemas';

interface Reassignment {
  previousMentor: PersonReference;
  newMentor: PersonReference;
  /** All of previousMentor's pending entries. */
  pendingEntries: LogEntry[];
}

async function prepareReassignment(
  enrolmentId: string,
  { previousMentor, newMentor, pendingEntries }: Reassignment,
  { now, reader }: CommandContext,
): Promise<Changes> {
  const enrolment = await requireDocument(reader, 'enrolments', enrolmentId);
  if (newMentor.id === previousMentor.id || newMentor.id === enrolment.learnerId) {
    throw new AppError(
      'enrolments.mentor_unavailable',
      `newMentorId ${newMentor.id} is the previous mentor or the learner of ${enrolmentId}`,
      { name: newMentor.fullName },
    );
  }
  const otherMentors = enrolment.mentors.filter(
    ({ id }) => id !== previousMentor.id && id !== newMentor.id,
  );
  const entries = pendingEntries
    .filter((entry) => entry.enrolmentId === enrolmentId)
    .map((entry) => ({ ...entry, mentorId: newMentor.id, mentorName: newMentor.fullName }));
  const latestEntry = entries.at(-1);
  if (!latestEntry && !enrolment.mentorIds.includes(previousMentor.id)) {
    throw new AppError(
      'common.conflict',
      `mentorId ${previousMentor.id} has no work in enrolmentId ${enrolmentId}`,
    );
  }
  const details = { mentorName: newMentor.fullName, previousMentorName: previousMentor.fullName };
  return {
    writes: [
      ...createEnrolmentWrites(assignMentors(enrolment, [...otherMentors, newMentor])),
      await createMentorshipWrite(reader, newMentor.id, enrolment),
      ...(await createMentorshipRemovalWrites(reader, previousMentor.id, enrolmentId)),
      ...entries.map((entry) => setDocument('logEntries', entry)),
      ...(latestEntry ? [createSignOffRequestWrite(latestEntry, now)] : []),
    ],
    auditEntries: [
      createEnrolmentAuditEntry('enrolments.mentor_replaced', enrolment, details),
      ...entries.map((entry) => createLogEntryAuditEntry('enrolments.entry_reassigned', entry)),
    ],
  };
}

/** Gives enrolments and their pending entries to another mentor. Signed entries do not change. */
export const reassignMentor = defineCommand({
  roles: ['admin'],
  inputSchema: reassignmentSchema,
  async execute({ mentorId, newMentorId, enrolmentIds }, context) {
    const { reader } = context;
    const [previousMentor, newMentor, pendingEntries] = await Promise.all([
      requireDocument(reader, 'users', mentorId),
      requireActiveMentor(reader, newMentorId),
      reader.listDocuments(buildPendingEntriesQuery(mentorId)),
    ]);
    const { writes, auditEntries } = mergeOutcomes(
      await Promise.all(
        removeDuplicates(enrolmentIds).map((enrolmentId) =>
          prepareReassignment(enrolmentId, { previousMentor, newMentor, pendingEntries }, context),
        ),
      ),
    );
    const hasEntriesToReassign =
      !previousMentor.active &&
      pendingEntries.some((entry) => !enrolmentIds.includes(entry.enrolmentId));
    return {
      writes: [...writes, updateDocument('users', mentorId, { hasEntriesToReassign })],
      auditEntries,
    };
  },
});
