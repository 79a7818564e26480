import * as z from 'zod/mini';
import { defineCommand } from '@/domain/commands/defineCommand';
import { removeDuplicates } from '@/domain/common/arrays';
import { idSchema } from '@/domain/common/schemas';
import { prepareEnrolment, resolveEnrolmentTerms } from '@/domain/enrolments/prepareEnrolment';
import { requireDocument } from '@/domain/database/reader';
import { updateDocument } from '@/domain/database/writes';
import { createUserAuditEntry } from './auditEntries';
import { assertEmailAvailable, assertUserActive } from './guards';
import { mergeOutcomes, type Changes } from './mergeOutcomes';
import { prepareInvitation } from './prepareInvitation';
import { invitationSchema, userReferenceSchema } from './schemas';

export const MAX_RETRY_USER_COUNT = 15;

/** Creates a user, and the enrolment of a learner who is given one. */
export const inviteUser = defineCommand({
  roles: ['admin'],
  inputSchema: invitationSchema,
  async execute({ enrolment, ...person }, context) {
    const { actor, random, reader } = context;
    await assertEmailAvailable(person.email, context);
    const invitation = prepareInvitation({ ...person, providerId: actor.providerId }, random);
    const outcomes: Changes[] = [invitation];
    if (enrolment) {
      const terms = await resolveEnrolmentTerms(reader, enrolment);
      outcomes.push(await prepareEnrolment(invitation.user, terms, context));
    }
    return { ...mergeOutcomes(outcomes), result: { userId: invitation.user.id } };
  },
});

export const resendInvitation = defineCommand({
  roles: ['admin'],
  inputSchema: userReferenceSchema,
  async execute({ userId }, { reader }) {
    const user = await requireDocument(reader, 'users', userId);
    assertUserActive(user);
    return {
      writes: [updateDocument('users', userId, { accountStatus: 'invitation_pending' })],
      auditEntries: [createUserAuditEntry('people.invitation_resent', user, { email: user.email })],
      effects: [{ userId }],
    };
  },
});

/** Repeats the Auth and SMTP work of the users whose accountStatus is incomplete. */
export const retryAccountSetup = defineCommand({
  roles: ['admin'],
  inputSchema: z.object({
    userIds: z.array(idSchema).check(z.minLength(1), z.maxLength(MAX_RETRY_USER_COUNT)),
  }),
  async execute({ userIds }, { reader }) {
    const users = await Promise.all(
      removeDuplicates(userIds).map((userId) => requireDocument(reader, 'users', userId)),
    );
    const incompleteUsers = users.filter((user) => user.accountStatus !== 'ready');
    return {
      // The app reloads the collections that a command writes, and the effects change these users.
      writes: incompleteUsers.map(({ id, accountStatus }) =>
        updateDocument('users', id, { accountStatus }),
      ),
      auditEntries: incompleteUsers.map((user) =>
        createUserAuditEntry('people.setup_retried', user, { email: user.email }),
      ),
      effects: incompleteUsers.map((user) => ({ userId: user.id })),
    };
  },
});
