import { removeDuplicates } from '@/domain/common/arrays';
import { AppError } from '@/domain/common/errors';
import { requireDocument, type DocumentReader } from '@/domain/database/reader';
import { updateDocument, type Write } from '@/domain/database/writes';
import type { User } from '@/domain/people/types';
import { buildFacilitatorCohortSessionsQuery } from './queries';
import type { Session } from './types';

export async function requireActiveFacilitator(
  reader: DocumentReader,
  facilitatorId: string,
): Promise<User> {
  const user = await reader.getDocument('users', facilitatorId);
  if (user?.role !== 'facilitator' || !user.active) {
    throw new AppError(
      'schedule.facilitator_unavailable',
      `facilitatorId ${facilitatorId} is not an active user with role facilitator`,
    );
  }
  return user;
}

/** The security rules open a cohort's learners to the facilitators whose cohortIds contain it. */
export function createCohortGrantWrites(facilitator: User, cohortId: string): Write[] {
  return facilitator.cohortIds.includes(cohortId)
    ? []
    : [
        updateDocument('users', facilitator.id, {
          cohortIds: [...facilitator.cohortIds, cohortId],
        }),
      ];
}

async function createCohortRevocationWrites(
  reader: DocumentReader,
  userId: string,
  cohortId: string,
  reassignedSessionIds: string[],
): Promise<Write[]> {
  const [user, sessions] = await Promise.all([
    requireDocument(reader, 'users', userId),
    reader.listDocuments({
      ...buildFacilitatorCohortSessionsQuery(userId, cohortId),
      limit: reassignedSessionIds.length + 1,
    }),
  ]);
  const hasOtherSession = sessions.some(({ id }) => !reassignedSessionIds.includes(id));
  // After a role change to learner, cohortIds lists the user's enrolments.
  if (hasOtherSession || user.role === 'learner') {
    return [];
  }
  return [
    updateDocument('users', userId, { cohortIds: user.cohortIds.filter((id) => id !== cohortId) }),
  ];
}

/** Grants the cohort to facilitator, and revokes it from those who lose their last session in it. */
export async function createReassignmentWrites(
  reader: DocumentReader,
  facilitator: User,
  cohortId: string,
  sessions: Session[],
): Promise<Write[]> {
  const sessionIds = sessions.map(({ id }) => id);
  const revocationWrites = await Promise.all(
    removeDuplicates(sessions.map(({ facilitatorId }) => facilitatorId))
      .filter((userId) => userId !== facilitator.id)
      .map((userId) => createCohortRevocationWrites(reader, userId, cohortId, sessionIds)),
  );
  return [...createCohortGrantWrites(facilitator, cohortId), ...revocationWrites.flat()];
}
