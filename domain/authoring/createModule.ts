import { AppError } from '@/domain/common/errors';
import type { Module } from '@/domain/learning/types';
import type { User } from '@/domain/people/types';
import { MAX_MODULES_PER_PROGRAMME, type ModuleInput } from './schemas';

/** Returns a draft module without lessons. */
export function createModule(input: ModuleInput, author: User, order: number): Module {
  return {
    ...input,
    providerId: author.providerId,
    authorId: author.id,
    order,
    status: 'draft',
    publishedLessons: [],
    archived: false,
  };
}

/** A code is unique within its programme, whatever its letter case. */
export function findModuleByCode(
  modules: readonly Module[],
  moduleCode: string,
): Module | undefined {
  return modules.find((module) => module.moduleCode.toUpperCase() === moduleCode.toUpperCase());
}

export function assertModuleCount(moduleCount: number): void {
  if (moduleCount > MAX_MODULES_PER_PROGRAMME) {
    throw new AppError(
      'authoring.too_many_modules',
      `moduleCount ${moduleCount} exceeds ${MAX_MODULES_PER_PROGRAMME}`,
      { maximum: MAX_MODULES_PER_PROGRAMME },
    );
  }
}
