import { AppError } from '@/domain/common/errors';
import type { User } from '@/domain/people/types';

/** An assessor has training records when an admin has changed their role from learner. */
export function assertNotOwnRecord(actor: User, record: { id: string; learnerId: string }): void {
  if (record.learnerId === actor.id) {
    throw new AppError('results.own_record', `record ${record.id} belongs to actorId ${actor.id}`);
  }
}
