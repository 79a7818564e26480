import * as z from 'zod/mini';
import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandContext } from '@/domain/commands/types';
import { createSearchPrefixes } from '@/domain/common/search';
import { requireDocument } from '@/domain/database/reader';
import { updateDocument } from '@/domain/database/writes';
import { createUserAuditEntry } from './auditEntries';
import { assertEmailAvailable, assertOtherUser } from './guards';
import { mergeOutcomes, type Changes } from './mergeOutcomes';
import { createIdentityWrite } from './prepareInvitation';
import { createRenameWrites } from './renameWrites';
import { getMfaResetFields } from './resetMfa';
import { personDetailsSchema, userReferenceSchema, type PersonDetails } from './schemas';
import type { User } from './types';

/**
 * Nothing that the old mailbox proved carries over: sign-ins and codes end, the Auth sync discards
 * the password, and staff enrol in MFA again from the invitation to the new address.
 */
export function prepareEmailChange(user: User, email: string, now: Date): Required<Changes> {
  const details = { email, previousEmail: user.email };
  const mfaEntries = user.mfaEnrolled ? [createUserAuditEntry('people.mfa_reset', user)] : [];
  return {
    writes: [
      updateDocument('users', user.id, {
        ...getMfaResetFields(now),
        email,
        searchPrefixes: createSearchPrefixes(user.fullName, email),
        accountStatus: 'invitation_pending',
      }),
    ],
    auditEntries: [createUserAuditEntry('people.email_changed', user, details), ...mfaEntries],
    effects: [{ userId: user.id }],
  };
}

async function prepareDetailsChange(
  user: User,
  { fullName, identityNumber, ...details }: PersonDetails,
  { now, reader }: CommandContext,
): Promise<Changes> {
  const identity = await reader.getDocument('userIdentities', user.id);
  const registrationNumber = details.registrationNumber || null;
  const renamedUser = { ...user, fullName };
  const isRenamed = fullName !== user.fullName;
  return {
    writes: [
      updateDocument('users', user.id, {
        fullName,
        registrationNumber,
        searchPrefixes: createSearchPrefixes(fullName, user.email),
      }),
      createIdentityWrite(user, identityNumber),
      ...(isRenamed ? await createRenameWrites(reader, renamedUser, now) : []),
    ],
    auditEntries: [
      createUserAuditEntry('people.updated', renamedUser, {
        previousName: isRenamed ? user.fullName : null,
        registrationNumber,
        identityNumberChanged: identityNumber !== (identity?.identityNumber ?? ''),
      }),
    ],
  };
}

export const updateUser = defineCommand({
  roles: ['admin'],
  inputSchema: z.object({ ...userReferenceSchema.shape, ...personDetailsSchema.shape }),
  async execute({ userId, ...details }, context) {
    const { fullName, email } = details;
    const user = await requireDocument(context.reader, 'users', userId);
    const outcomes = [await prepareDetailsChange(user, details, context)];
    if (email !== user.email) {
      assertOtherUser(user, context.actor);
      await assertEmailAvailable(email, context);
      outcomes.push(prepareEmailChange({ ...user, fullName }, email, context.now));
    }
    return mergeOutcomes(outcomes);
  },
});
