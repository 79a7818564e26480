import type { CommandContext } from '@/domain/commands/types';
import { AppError } from '@/domain/common/errors';
import type { DocumentReader } from '@/domain/database/reader';
import { buildPeopleQuery } from './queries';
import type { User } from './types';

export async function assertEmailAvailable(email: string, context: CommandContext): Promise<void> {
  if (await context.isEmailInUse(email)) {
    throw new AppError('people.email_in_use', 'email belongs to another user');
  }
}

export function assertUserActive(user: User): void {
  if (!user.active) {
    throw new AppError('people.deactivated', `userId ${user.id} has active false`);
  }
}

/** Whoever holds an admin's unlocked phone must not be able to redirect or reset their codes. */
export function assertOtherUser(user: User, actor: User): void {
  if (user.id === actor.id) {
    throw new AppError('people.own_sign_in', `actorId ${actor.id} cannot change their own sign-in`);
  }
}

export async function assertNotSoleAdmin(reader: DocumentReader, user: User): Promise<void> {
  if (user.role !== 'admin') {
    return;
  }
  const query = buildPeopleQuery({ role: 'admin', active: true });
  const admins = await reader.listDocuments({ ...query, limit: 2 });
  if (admins.every((admin) => admin.id === user.id)) {
    throw new AppError('people.last_admin', `userId ${user.id} is the only active admin`);
  }
}
