import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolmentGate } from '@/app/home/EnrolmentGate';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { StatusChip } from '@/components/StatusChip';
import { SyncBadge } from '@/components/SyncBadge';
import { spacing } from '@/config/theme';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { getErrorDetails } from '@/domain/common/errors';
import type { Enrolment } from '@/domain/enrolments/types';
import { listLessonPositions, type LessonPosition } from '@/domain/learning/lessonOrder';
import { LessonArticle } from './LessonArticle';
import { LessonFooter } from './LessonFooter';
import { ReadAloudButton } from './ReadAloudButton';
import { UnavailableContentState } from './UnavailableContentState';
import { useLearning, type Learning } from './useLearning';

export function LessonScreen({ route }: RouteProps<'Lesson'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EnrolmentGate title={t('learning.lesson.title')} errorTitle={t('learning.lesson.loadError')}>
      {(enrolment) => (
        <PublishedLessonGate enrolment={enrolment} lessonId={route.params.lessonId} />
      )}
    </EnrolmentGate>
  );
}

interface PublishedLessonGateProps {
  enrolment: Enrolment;
  lessonId: string;
}

/** The module list decides what is published, because the cache may still hold a withdrawn lesson. */
function PublishedLessonGate({ enrolment, lessonId }: PublishedLessonGateProps): ReactElement {
  const { t } = useTranslation();
  const learningQuery = useLearning(enrolment);
  const learning = learningQuery.data;
  const position = listLessonPositions(learning?.modules ?? []).find(
    ({ lesson }) => lesson.id === lessonId,
  );
  if (learning && position) {
    return <LessonReader enrolment={enrolment} learning={learning} position={position} />;
  }
  return (
    <Screen title={t('learning.lesson.title')} onRefresh={learningQuery.refetch}>
      <QueryState query={learningQuery} errorTitle={t('learning.lesson.loadError')}>
        {() => <UnavailableContentState />}
      </QueryState>
    </Screen>
  );
}

interface LessonReaderProps {
  enrolment: Enrolment;
  learning: Learning;
  position: LessonPosition;
}

function LessonReader({ enrolment, learning, position }: LessonReaderProps): ReactElement {
  const { t } = useTranslation();
  const lessonQuery = useRequiredDocument('lessons', position.lesson.id);
  // The rules refuse a lesson that was unpublished after the module list loaded.
  if (getErrorDetails(lessonQuery.error).code === 'common.permission_denied') {
    return (
      <Screen title={position.module.title}>
        <UnavailableContentState />
      </Screen>
    );
  }

  const isCompleted = learning.completedLessonIds.has(position.lesson.id);
  const completionChips = (
    <Row wrap gap={spacing.small}>
      <StatusChip tone="success" icon="check" label={t('learning.lesson.completed')} />
      {learning.queuedLessonIds.includes(position.lesson.id) && <SyncBadge status="waiting" />}
    </Row>
  );
  return (
    <Screen
      title={position.module.title}
      actions={lessonQuery.data && <ReadAloudButton lesson={lessonQuery.data} />}
      footer={
        lessonQuery.data && (
          <LessonFooter enrolment={enrolment} position={position} isCompleted={isCompleted} />
        )
      }
      onRefresh={lessonQuery.refetch}
    >
      <QueryState query={lessonQuery} errorTitle={t('learning.lesson.loadError')}>
        {(lesson) => (
          <LessonArticle
            overline={t('learning.lesson.position', {
              lessonNumber: position.lessonIndex + 1,
              lessonCount: position.module.publishedLessons.length,
            })}
            title={lesson.title}
            body={lesson.body}
            files={lesson.attachments}
            status={isCompleted && completionChips}
          />
        )}
      </QueryState>
    </Screen>
  );
}
