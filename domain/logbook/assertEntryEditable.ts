import { assertActorId } from '@/domain/commands/authorization';
import { AppError } from '@/domain/common/errors';
import type { User } from '@/domain/people/types';
import type { LogEntry } from './types';

/** Of the entries on the server, a learner may change only their own rejected ones. */
export function assertEntryEditable(entry: LogEntry, actor: User): void {
  assertActorId(actor, entry.learnerId);
  if (entry.status !== 'rejected') {
    throw new AppError(
      'logbook.entry_locked',
      `entryId ${entry.id} has status ${entry.status}, expected rejected`,
    );
  }
}
