import * as z from 'zod/mini';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/common/schemas';
import { requireDocument } from '@/domain/database/reader';
import { deleteDocument } from '@/domain/database/writes';
import { assertEntryEditable } from './assertEntryEditable';
import { createLogEntryAuditEntry } from './auditEntries';

export const deleteLogEntry = defineCommand({
  roles: ['learner'],
  inputSchema: z.object({ entryId: idSchema }),
  async execute({ entryId }, { actor, reader }) {
    const entry = await requireDocument(reader, 'logEntries', entryId);
    assertEntryEditable(entry, actor);
    return {
      writes: [deleteDocument('logEntries', entryId)],
      auditEntries: [createLogEntryAuditEntry('logbook.entry_deleted', { ...entry, reason: null })],
    };
  },
});
