import { AppError } from '@/domain/common/errors';
import { requireDocument } from '@/domain/database/reader';
import type { Enrolment } from '@/domain/enrolments/types';
import type { Role, User } from '@/domain/people/types';
import type { CommandContext } from './types';

export function assertRole(actor: User, roles: readonly Role[]): void {
  if (!roles.includes(actor.role)) {
    throw new AppError(
      'common.permission_denied',
      `role ${actor.role} is not one of ${roles.join(', ')}`,
    );
  }
}

/** Requires the actor to be the user that a record names, such as its learner or mentor. */
export function assertActorId(actor: User, expectedUserId: string): void {
  if (actor.id !== expectedUserId) {
    throw new AppError(
      'common.permission_denied',
      `actorId ${actor.id} may not change this record`,
    );
  }
}

/** Returns the acting learner's own enrolment, which must be active to accept new records. */
export async function requireOwnActiveEnrolment(
  enrolmentId: string,
  { actor, reader }: CommandContext,
): Promise<Enrolment> {
  const enrolment = await requireDocument(reader, 'enrolments', enrolmentId);
  assertActorId(actor, enrolment.learnerId);
  if (enrolment.status !== 'active') {
    throw new AppError(
      'home.enrolment_not_active',
      `enrolmentId ${enrolmentId} has status ${enrolment.status}, expected active`,
    );
  }
  return enrolment;
}
