import * as z from 'zod/mini';
import { defineCommand } from '@/domain/commands/defineCommand';
import { idSchema, reasonSchema } from '@/domain/common/schemas';
import { requireDocument } from '@/domain/database/reader';
import { setDocument } from '@/domain/database/writes';
import { assertNotOwnRecord } from '@/domain/results/assertNotOwnRecord';
import {
  assertNotRevoked,
  createStatementAuditEntry,
  createStatementNotificationWrite,
} from './statementChanges';

export const revokeStatement = defineCommand({
  roles: ['assessor'],
  inputSchema: z.object({ statementId: idSchema, reason: reasonSchema }),
  async execute({ statementId, reason }, { actor, now, reader }) {
    const statement = await requireDocument(reader, 'statements', statementId);
    assertNotOwnRecord(actor, statement);
    assertNotRevoked(statement);
    const revoked = { ...statement, revokedAt: now.toISOString(), revocationReason: reason };
    return {
      writes: [
        setDocument('statements', revoked),
        createStatementNotificationWrite('statement_revoked', revoked, now),
      ],
      auditEntries: [createStatementAuditEntry('statement_revoked', revoked)],
    };
  },
});
