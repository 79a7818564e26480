import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import type { Enrolment } from '@/domain/enrolments/types';
import { describeTaskCoverage } from './describeTaskCoverage';
import { listModuleTasks } from './portfolioRows';
import { TaskRow } from './TaskRow';
import { usePortfolio } from './usePortfolio';

interface ModuleTaskListProps {
  enrolment: Enrolment;
  moduleId: string;
}

/** Renders nothing for a module without tasks. */
export function ModuleTaskList({ enrolment, moduleId }: ModuleTaskListProps): ReactElement | null {
  const { t } = useTranslation();
  const portfolio = usePortfolio(enrolment).portfolioQuery.data;
  const tasks = portfolio ? listModuleTasks(portfolio, moduleId) : [];
  if (tasks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('authoring.tasks.title')} detail={describeTaskCoverage(tasks, t)} />
      <RowGroup>
        {tasks.map((progress) => (
          <TaskRow key={progress.task} moduleId={moduleId} {...progress} />
        ))}
      </RowGroup>
    </>
  );
}
