import { normalizeSearchText } from '@/domain/common/search';
import type { Module } from '@/domain/learning/types';
import type { EvidenceSummary } from './types';

/** A typed task matches the module's task whatever its letter case, accents and spacing. */
export function listTasksWithoutEvidence(
  module: Module,
  items: readonly Pick<EvidenceSummary, 'moduleId' | 'task'>[],
): string[] {
  const coveredTasks = new Set(
    items
      .filter((item) => item.moduleId === module.id)
      .map((item) => normalizeSearchText(item.task)),
  );
  return module.tasks.filter((task) => !coveredTasks.has(normalizeSearchText(task)));
}
