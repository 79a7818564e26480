import * as z from 'zod/mini';
import { defineCommand } from '@/domain/commands/defineCommand';
import type { CommandContext } from '@/domain/commands/types';
import { removeDuplicates } from '@/domain/common/arrays';
import { AppError } from '@/domain/common/errors';
import { hasDocuments, requireDocument, type DocumentReader } from '@/domain/database/reader';
import { updateDocument } from '@/domain/database/writes';
import { getLearnerAccessFields } from '@/domain/enrolments/enrolmentWrites';
import { buildMentorEnrolmentsQuery } from '@/domain/enrolments/queries';
import { isEnrolmentOpen } from '@/domain/enrolments/statusRules';
import { buildLearnerEnrolmentsQuery } from '@/domain/home/queries';
import { buildPendingEntriesQuery } from '@/domain/signOff/queries';
import { getSyncPendingStatus } from './accountEffects';
import { createUserAuditEntry } from './auditEntries';
import { assertNotSoleAdmin } from './guards';
import { buildFutureSessionsQuery } from './queries';
import { userReferenceSchema } from './schemas';
import { ROLES, type Role, type User } from './types';

/** True when the user has work that nobody could finish once their role has changed. */
async function hasOpenWork({ id, role }: User, { now, reader }: CommandContext): Promise<boolean> {
  switch (role) {
    case 'learner': {
      const enrolments = await reader.listDocuments(buildLearnerEnrolmentsQuery(id));
      return enrolments.some(isEnrolmentOpen);
    }
    case 'facilitator': {
      const query = buildFutureSessionsQuery('facilitatorId', id, now.toISOString());
      const sessions = await reader.listDocuments(query);
      return sessions.some((session) => !session.cancelled);
    }
    case 'mentor':
      return (
        (await hasDocuments(reader, buildPendingEntriesQuery(id))) ||
        hasDocuments(reader, buildMentorEnrolmentsQuery(id))
      );
    default:
      return false;
  }
}

/** Recomputed, because a learner's cohortIds would give a new facilitator their classmates' records. */
async function readAccessFields(
  reader: DocumentReader,
  userId: string,
  role: Role,
): Promise<Pick<User, 'programmeIds' | 'cohortIds'>> {
  if (role === 'learner') {
    return getLearnerAccessFields(await reader.listDocuments(buildLearnerEnrolmentsQuery(userId)));
  }
  if (role === 'facilitator') {
    const sessions = await reader.listDocuments({
      collection: 'sessions',
      filters: [['facilitatorId', '==', userId]],
    });
    const cohortIds = removeDuplicates(sessions.map((session) => session.cohortId));
    return { programmeIds: [], cohortIds };
  }
  return { programmeIds: [], cohortIds: [] };
}

export const setUserRole = defineCommand({
  roles: ['admin'],
  inputSchema: z.object({ ...userReferenceSchema.shape, role: z.enum(ROLES) }),
  async execute({ userId, role }, context) {
    const { reader } = context;
    const user = await requireDocument(reader, 'users', userId);
    if (user.role === role) {
      return { writes: [], auditEntries: [] };
    }
    await assertNotSoleAdmin(reader, user);
    if (await hasOpenWork(user, context)) {
      throw new AppError(
        `people.${user.role}_has_open_work`,
        `userId ${userId} has open work in role ${user.role}`,
      );
    }
    const accessFields = await readAccessFields(reader, userId, role);
    const accountStatus = getSyncPendingStatus(user);
    return {
      writes: [updateDocument('users', userId, { ...accessFields, role, accountStatus })],
      auditEntries: [
        createUserAuditEntry('people.role_changed', user, { role, previousRole: user.role }),
      ],
      effects: [{ userId }],
    };
  },
});
