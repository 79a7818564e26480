import * as z from 'zod/mini';
import { createTotalsWrites } from '@/domain/attendance/createTotalsWrites';
import { buildRegisterQuery } from '@/domain/attendance/queries';
import { EMPTY_REGISTER_FIELDS, isRegisterTaken } from '@/domain/attendance/registerStatus';
import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandContext, CommandOutcome } from '@/domain/commands/types';
import { idSchema, reasonSchema } from '@/domain/common/schemas';
import { deleteDocument, setDocument } from '@/domain/database/writes';
import { createSessionAuditEntry } from './auditEntries';
import { createChangeNotificationWrites, type SessionChange } from './notifications';
import { seriesScopeSchema } from './schemas';
import { loadSessionsInScope } from './series';

const AUDIT_ACTION = 'schedule.session_cancelled';

/** A cancelled session counts for nobody, so its marks leave the totals and go to the audit log. */
async function createCancellationOutcome(
  { previous, updated }: SessionChange,
  { actor, reader }: CommandContext,
): Promise<CommandOutcome> {
  const sessionWrite = setDocument('sessions', updated);
  if (!isRegisterTaken(previous)) {
    return {
      writes: [sessionWrite],
      auditEntries: [createSessionAuditEntry(AUDIT_ACTION, updated)],
    };
  }
  const records = await reader.listDocuments(buildRegisterQuery(previous.id, actor));
  const marks = records.map(({ learnerName, enrolmentId, status }) => ({
    learnerName,
    enrolmentId,
    previousStatus: status,
    status: null,
  }));
  return {
    writes: [
      sessionWrite,
      ...records.map(({ id }) => deleteDocument('attendanceRecords', id)),
      ...(await createTotalsWrites(reader, previous, marks)),
    ],
    auditEntries: [createSessionAuditEntry(AUDIT_ACTION, updated, { marks })],
  };
}

export const cancelSession = defineCommand({
  roles: ['admin'],
  inputSchema: z.object({ sessionId: idSchema, scope: seriesScopeSchema, reason: reasonSchema }),
  async execute({ sessionId, scope, reason }, context) {
    const sessions = await loadSessionsInScope(context.reader, sessionId, scope);
    const changes = sessions.map((previous) => ({
      previous,
      updated: {
        ...previous,
        ...EMPTY_REGISTER_FIELDS,
        cancelled: true,
        cancellationReason: reason,
      },
    }));
    const outcomes = await Promise.all(
      changes.map((change) => createCancellationOutcome(change, context)),
    );
    return {
      writes: [
        ...outcomes.flatMap(({ writes }) => writes),
        ...(await createChangeNotificationWrites('cancelled', changes, context)),
      ],
      auditEntries: outcomes
        .flatMap(({ auditEntries }) => auditEntries)
        .map((entry) => ({ ...entry, reason })),
      result: { sessionCount: sessions.length },
    };
  },
});
