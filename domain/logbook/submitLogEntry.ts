import { requireOwnActiveEnrolment } from '@/domain/commands/authorization';
import { defineCommand } from '@/domain/commands/defineCommand';
import { AppError } from '@/domain/common/errors';
import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import { setDocument, updateDocument } from '@/domain/database/writes';
import type { Enrolment } from '@/domain/enrolments/types';
import { buildLearnerEnrolmentsQuery } from '@/domain/home/queries';
import type { User } from '@/domain/people/types';
import { getTrainingRecordFields } from '@/domain/progress/summaries';
import { assertEntryEditable } from './assertEntryEditable';
import { createLogEntryAuditEntry } from './auditEntries';
import { getModuleLabel } from './getModuleLabel';
import { createSignOffRequestWrite } from './notifications';
import { buildLogEntriesOnDateQuery } from './queries';
import { logEntryInputSchema } from './schemas';
import type { LogEntry } from './types';
import { calculateWorkedMinutes, createViolationError, validateLogEntry } from './validateLogEntry';

async function requireAssignedMentor(
  reader: DocumentReader,
  enrolment: Enrolment,
  mentorId: string,
): Promise<User> {
  const mentor = enrolment.mentorIds.includes(mentorId)
    ? await reader.getDocument('users', mentorId)
    : null;
  if (!mentor?.active || mentor.role !== 'mentor') {
    throw new AppError(
      'logbook.mentor_unavailable',
      `mentorId ${mentorId} is not an active mentor of enrolmentId ${enrolment.id}`,
    );
  }
  return mentor;
}

async function requireWorkplaceModuleTitle(
  reader: DocumentReader,
  enrolment: Enrolment,
  moduleId: string,
): Promise<string> {
  const module = await reader.getDocument('modules', moduleId);
  if (module?.programmeId !== enrolment.programmeId || module.kind !== 'workplace') {
    throw new AppError(
      'logbook.module_unavailable',
      `moduleId ${moduleId} is not a workplace module of programmeId ${enrolment.programmeId}`,
    );
  }
  return getModuleLabel(module);
}

/** Every new entry writes one of its learner's summaries, so reading them all serializes entries. */
async function listEntriesOnDate(
  reader: DocumentReader,
  learnerId: string,
  date: LogEntry['date'],
): Promise<LogEntry[]> {
  const enrolments = await reader.listDocuments(buildLearnerEnrolmentsQuery(learnerId));
  await Promise.all(enrolments.map(({ id }) => reader.getDocument('progressSummaries', id)));
  return reader.listDocuments({ ...buildLogEntriesOnDateQuery(learnerId, date), isUnlocked: true });
}

/** Sends a new entry, or a corrected rejected one, to its mentor. */
export const submitLogEntry = defineCommand({
  roles: ['learner'],
  inputSchema: logEntryInputSchema,
  async execute(input, context) {
    const { actor, now, reader } = context;
    const enrolment = await requireOwnActiveEnrolment(input.enrolmentId, context);
    const [summary, storedEntry, entriesOnDate, mentor, moduleTitle] = await Promise.all([
      requireDocument(reader, 'progressSummaries', enrolment.id),
      reader.getDocument('logEntries', input.id),
      listEntriesOnDate(reader, actor.id, input.date),
      requireAssignedMentor(reader, enrolment, input.mentorId),
      input.moduleId && requireWorkplaceModuleTitle(reader, enrolment, input.moduleId),
    ]);
    if (storedEntry) {
      assertEntryEditable(storedEntry, actor);
    }
    const violation = validateLogEntry(input, entriesOnDate, now);
    if (violation) {
      throw createViolationError(input, violation);
    }

    const entry: LogEntry = {
      ...input,
      ...getTrainingRecordFields(enrolment),
      minutes: calculateWorkedMinutes(input),
      moduleTitle,
      mentorName: mentor.fullName,
      status: 'pending',
      reason: null,
      submittedAt: now.toISOString(),
      signedAt: null,
    };
    return {
      writes: [
        setDocument('logEntries', entry),
        updateDocument('progressSummaries', summary.id, {
          pendingMinutes: summary.pendingMinutes + entry.minutes,
          pendingLogEntryIds: [...summary.pendingLogEntryIds, entry.id],
        }),
        createSignOffRequestWrite(entry, now),
      ],
      auditEntries: [createLogEntryAuditEntry('logbook.entry_submitted', entry)],
    };
  },
});
