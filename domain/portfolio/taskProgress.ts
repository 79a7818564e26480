import { normalizeSearchText } from '@/domain/common/search';
import type { Module } from '@/domain/learning/types';
import type { EvidenceSummary } from './types';

const STATUSES_BY_PRECEDENCE = ['competent', 'submitted', 'queued', 'not_yet_competent'] as const;

/** The latest version of an item, on the server or in the sync queue. */
export interface PortfolioItem extends Omit<EvidenceSummary, 'status'> {
  status: (typeof STATUSES_BY_PRECEDENCE)[number];
}

export interface TaskProgress {
  task: string;
  /** Of the task's most advanced item; null when it has none. */
  status: PortfolioItem['status'] | null;
}

/** A typed task matches the module's task whatever its letter case, accents and spacing. */
export function listTaskProgress(module: Module, items: readonly PortfolioItem[]): TaskProgress[] {
  const moduleItems = items.filter((item) => item.moduleId === module.id);
  return module.tasks.map((task) => {
    const statuses = moduleItems
      .filter((item) => normalizeSearchText(item.task) === normalizeSearchText(task))
      .map((item) => item.status);
    return {
      task,
      status: STATUSES_BY_PRECEDENCE.find((status) => statuses.includes(status)) ?? null,
    };
  });
}

/** A task whose only evidence was returned is not covered. */
export function isTaskCovered({ status }: TaskProgress): boolean {
  return status !== null && status !== 'not_yet_competent';
}
