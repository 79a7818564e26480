import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolmentGate } from '@/app/home/EnrolmentGate';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { ModuleTaskList } from '@/app/portfolio/ModuleTaskList';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import type { Enrolment } from '@/domain/enrolments/types';
import type { Module } from '@/domain/learning/types';
import { LessonRow } from './LessonRow';
import { ModuleCard } from './ModuleCard';
import { SaveModuleButton } from './SaveModuleButton';
import { UnavailableContentState } from './UnavailableContentState';
import { useLearning, type Learning } from './useLearning';

export function ModuleScreen({ route }: RouteProps<'Module'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EnrolmentGate title={t('learning.module.title')} errorTitle={t('learning.module.loadError')}>
      {(enrolment) => <ModuleDetail enrolment={enrolment} moduleId={route.params.moduleId} />}
    </EnrolmentGate>
  );
}

interface ModuleDetailProps {
  enrolment: Enrolment;
  moduleId: string;
}

function ModuleDetail({ enrolment, moduleId }: ModuleDetailProps): ReactElement {
  const { t } = useTranslation();
  const learningQuery = useLearning(enrolment);
  const module = learningQuery.data?.modules.find(({ id }) => id === moduleId);
  return (
    <Screen title={t('learning.module.title')} onRefresh={learningQuery.refetch}>
      <QueryState query={learningQuery} errorTitle={t('learning.module.loadError')}>
        {(learning) =>
          module ? (
            <>
              <ModuleCard module={module} completedLessonIds={learning.completedLessonIds} />
              <LessonList module={module} learning={learning} />
              <ModuleTaskList enrolment={enrolment} moduleId={moduleId} />
            </>
          ) : (
            <UnavailableContentState />
          )
        }
      </QueryState>
    </Screen>
  );
}

function LessonList({
  module,
  learning,
}: {
  module: Module;
  learning: Learning;
}): ReactElement | null {
  const { t } = useTranslation();
  if (module.publishedLessons.length === 0) {
    return module.tasks.length > 0 ? null : (
      <EmptyState
        icon="text-box-outline"
        title={t('learning.module.emptyTitle')}
        message={t('learning.module.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('learning.module.lessons')} />
      <RowGroup>
        {module.publishedLessons.map((lesson, lessonIndex) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            lessonIndex={lessonIndex}
            learning={learning}
          />
        ))}
      </RowGroup>
      <SaveModuleButton module={module} />
    </>
  );
}
