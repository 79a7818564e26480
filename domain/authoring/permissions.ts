import { AppError } from '@/domain/common/errors';
import type { Lesson, Module } from '@/domain/learning/types';
import type { Role, User } from '@/domain/people/types';

export const AUTHOR_ROLES: readonly Role[] = ['facilitator', 'admin'];

export function canEditContent(user: User, content: Module | Lesson): boolean {
  return user.role === 'admin' || user.id === content.authorId;
}

export function assertCanEditContent(user: User, content: Module | Lesson): void {
  if (!canEditContent(user, content)) {
    throw new AppError(
      'authoring.not_author',
      `userId ${user.id} is not authorId ${content.authorId} of content ${content.id}`,
      { title: content.title },
    );
  }
}

export function assertModuleNotArchived(module: Module): void {
  if (module.archived) {
    throw new AppError('authoring.module_archived', `moduleId ${module.id} is archived`);
  }
}
