import { defineCommand } from '@/domain/commands/defineCommand';
import { requireDocument } from '@/domain/database/reader';
import { updateDocument } from '@/domain/database/writes';
import { getSyncPendingStatus } from './accountEffects';
import { createUserAuditEntry } from './auditEntries';
import { assertOtherUser } from './guards';
import type { Changes } from './mergeOutcomes';
import { userReferenceSchema } from './schemas';
import type { User } from './types';

/** A new mfaResetAt ends the user's sign-ins and lifts the lock that follows a password reset. */
export function getMfaResetFields(now: Date): Pick<User, 'mfaEnrolled' | 'mfaResetAt'> {
  return { mfaEnrolled: false, mfaResetAt: Math.floor(now.getTime() / 1000) };
}

export function prepareMfaReset(user: User, now: Date): Required<Changes> {
  const fields = { ...getMfaResetFields(now), accountStatus: getSyncPendingStatus(user) };
  return {
    writes: [updateDocument('users', user.id, fields)],
    auditEntries: [createUserAuditEntry('people.mfa_reset', user)],
    effects: [{ userId: user.id }],
  };
}

export const resetMfa = defineCommand({
  roles: ['admin'],
  inputSchema: userReferenceSchema,
  async execute({ userId }, { actor, now, reader }) {
    const user = await requireDocument(reader, 'users', userId);
    assertOtherUser(user, actor);
    return prepareMfaReset(user, now);
  },
});
