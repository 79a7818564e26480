import * as z from 'zod/mini';
import { defineCommand } from '@/domain/commands/defineCommand';
import { reasonSchema } from '@/domain/common/schemas';
import { hasDocuments, requireDocument } from '@/domain/database/reader';
import { updateDocument } from '@/domain/database/writes';
import { buildPendingEntriesQuery } from '@/domain/signOff/queries';
import { createUserAuditEntry } from './auditEntries';
import { assertNotSoleAdmin } from './guards';
import { userReferenceSchema } from './schemas';

/**
 * The rules and functions refuse an inactive user at once. The Auth account stays enabled, so that
 * a sign-in gets far enough for the app to say why it is refused.
 */
export const deactivateUser = defineCommand({
  roles: ['admin'],
  inputSchema: z.object({ ...userReferenceSchema.shape, reason: reasonSchema }),
  async execute({ userId, reason }, { reader }) {
    const user = await requireDocument(reader, 'users', userId);
    await assertNotSoleAdmin(reader, user);
    const hasEntriesToReassign = await hasDocuments(reader, buildPendingEntriesQuery(userId));
    return {
      writes: [updateDocument('users', userId, { active: false, hasEntriesToReassign })],
      auditEntries: [{ ...createUserAuditEntry('people.deactivated', user), reason }],
    };
  },
});

export const reactivateUser = defineCommand({
  roles: ['admin'],
  inputSchema: userReferenceSchema,
  async execute({ userId }, { reader }) {
    const user = await requireDocument(reader, 'users', userId);
    return {
      writes: [updateDocument('users', userId, { active: true, hasEntriesToReassign: false })],
      auditEntries: [createUserAuditEntry('people.reactivated', user)],
      // Sends an invitation that was withheld while the user was inactive.
      effects: [{ userId }],
    };
  },
});
