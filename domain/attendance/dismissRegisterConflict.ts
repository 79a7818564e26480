import * as z from 'zod/mini';
import { assertActorId } from '@/domain/commands/authorization';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema } from '@/domain/common/schemas';
import { requireDocument } from '@/domain/database/reader';
import { updateDocument } from '@/domain/database/writes';
import { createSessionAuditEntry } from '@/domain/schedule/auditEntries';

/** Only this clears a conflict. An edit does not, because it may have been queued before the conflict. */
export const dismissRegisterConflict = defineCommand({
  roles: ['facilitator'],
  inputSchema: z.object({ sessionId: idSchema }),
  async execute({ sessionId }, { actor, reader }) {
    const session = await requireDocument(reader, 'sessions', sessionId);
    assertActorId(actor, session.facilitatorId);
    return {
      writes: [updateDocument('sessions', sessionId, { registerConflictAt: null })],
      auditEntries: [createSessionAuditEntry('attendance.conflict_dismissed', session)],
    };
  },
});
