import type { TFunction } from 'i18next';
import { isTaskCovered, type TaskProgress } from '@/domain/portfolio/taskProgress';

export function describeTaskCoverage(tasks: TaskProgress[], t: TFunction): string | undefined {
  const coveredCount = tasks.filter(isTaskCovered).length;
  return tasks.length > 0
    ? t('portfolio.coveredTasks', { coveredCount, count: tasks.length })
    : undefined;
}
