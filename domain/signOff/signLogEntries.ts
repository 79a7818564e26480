import * as z from 'zod/mini';
import { assertActorId } from '@/domain/commands/authorization';
import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandContext, CommandOutcome } from '@/domain/commands/types';
import { groupBy, removeDuplicates } from '@/domain/common/arrays';
import { AppError } from '@/domain/common/errors';
import { idSchema, reasonSchema } from '@/domain/common/schemas';
import { requireDocument } from '@/domain/database/reader';
import { setDocument, updateDocument, type Write } from '@/domain/database/writes';
import { createLogEntryAuditEntry } from '@/domain/logbook/auditEntries';
import { createMentorshipWrite } from '@/domain/logbook/mentorships';
import { addMinutesByModule, sumMinutes } from '@/domain/logbook/minutes';
import {
  createRejectionNotificationWrite,
  createRequestReadWrites,
} from '@/domain/logbook/notifications';
import type { LogEntry } from '@/domain/logbook/types';
import type { User } from '@/domain/people/types';

export const MAX_SIGN_OFF_ENTRY_COUNT = 100;

type Decision = { status: 'approved'; reason: null } | { status: 'rejected'; reason: string };

const entryIdsSchema = z
  .array(idSchema)
  .check(z.minLength(1), z.maxLength(MAX_SIGN_OFF_ENTRY_COUNT));

function assertEntrySignable(entry: LogEntry, decision: Decision, actor: User): void {
  // Reachable when an admin has changed a learner's role to mentor.
  if (entry.learnerId === actor.id) {
    throw new AppError('signOff.own_entry', `entryId ${entry.id} belongs to actorId ${actor.id}`);
  }
  assertActorId(actor, entry.mentorId);
  if (entry.status !== 'pending' && entry.status !== decision.status) {
    throw new AppError(
      'signOff.already_decided',
      `entryId ${entry.id} has status ${entry.status}, expected pending`,
    );
  }
}

async function createEnrolmentWrites(
  enrolmentId: string,
  signedEntries: LogEntry[],
  { actor, reader }: CommandContext,
): Promise<Write[]> {
  const [enrolment, summary] = await Promise.all([
    requireDocument(reader, 'enrolments', enrolmentId),
    requireDocument(reader, 'progressSummaries', enrolmentId),
  ]);
  const signedEntryIds = signedEntries.map((entry) => entry.id);
  const pendingLogEntryIds = summary.pendingLogEntryIds.filter(
    (id) => !signedEntryIds.includes(id),
  );
  const approvedEntries = signedEntries.filter((entry) => entry.status === 'approved');
  const approvedMinutes = sumMinutes(approvedEntries);
  return [
    updateDocument('progressSummaries', enrolmentId, {
      approvedMinutes: summary.approvedMinutes + approvedMinutes,
      approvedMinutesByModuleId: addMinutesByModule(
        summary.approvedMinutesByModuleId,
        approvedEntries,
      ),
      pendingMinutes: summary.pendingMinutes - sumMinutes(signedEntries),
      pendingLogEntryIds,
    }),
    await createMentorshipWrite(reader, actor.id, enrolment, approvedMinutes),
    ...(pendingLogEntryIds.length === 0
      ? await createRequestReadWrites(reader, actor.id, enrolmentId)
      : []),
  ];
}

/** Entries that already have the decision's status are skipped, so their hours count once. */
async function signLogEntries(
  entryIds: string[],
  decision: Decision,
  context: CommandContext,
): Promise<CommandOutcome> {
  const { actor, now, reader } = context;
  const entries = await Promise.all(
    removeDuplicates(entryIds).map((entryId) => requireDocument(reader, 'logEntries', entryId)),
  );
  entries.forEach((entry) => assertEntrySignable(entry, decision, actor));

  const signedEntries: LogEntry[] = entries
    .filter((entry) => entry.status === 'pending')
    .map((entry) => ({
      ...entry,
      ...decision,
      mentorName: actor.fullName,
      signedAt: now.toISOString(),
    }));
  const totalsWrites = await Promise.all(
    [...groupBy(signedEntries, (entry) => entry.enrolmentId)].map(
      ([enrolmentId, enrolmentEntries]) =>
        createEnrolmentWrites(enrolmentId, enrolmentEntries, context),
    ),
  );
  const rejectedEntries = signedEntries.filter((entry) => entry.status === 'rejected');
  return {
    writes: [
      ...signedEntries.map((entry) => setDocument('logEntries', entry)),
      ...totalsWrites.flat(),
      ...rejectedEntries.map((entry) => createRejectionNotificationWrite(entry, now)),
    ],
    auditEntries: signedEntries.map((entry) =>
      createLogEntryAuditEntry(`signOff.entry_${decision.status}`, entry),
    ),
  };
}

export const approveLogEntries = defineCommand({
  roles: ['mentor'],
  inputSchema: z.object({ entryIds: entryIdsSchema }),
  execute: ({ entryIds }, context) =>
    signLogEntries(entryIds, { status: 'approved', reason: null }, context),
});

export const rejectLogEntries = defineCommand({
  roles: ['mentor'],
  inputSchema: z.object({ entryIds: entryIdsSchema, reason: reasonSchema }),
  execute: ({ entryIds, reason }, context) =>
    signLogEntries(entryIds, { status: 'rejected', reason }, context),
});
