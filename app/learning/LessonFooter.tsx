import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { useSyncActions } from '@/contexts/data/useSyncQueue';
import { useServices } from '@/contexts/ServicesContext';
import type { Enrolment } from '@/domain/enrolments/types';
import { createLessonProgressWrite } from '@/domain/learning/createLessonProgressWrite';
import type { LessonPosition } from '@/domain/learning/lessonOrder';

interface LessonFooterProps {
  enrolment: Enrolment;
  position: LessonPosition;
  isCompleted: boolean;
}

export function LessonFooter({
  enrolment,
  position,
  isCompleted,
}: LessonFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clock, haptics } = useServices();
  const { enqueue } = useSyncActions();
  const { lesson, lessonIndex, module } = position;
  const nextLesson = module.publishedLessons[lessonIndex + 1];

  async function markComplete(): Promise<void> {
    const write = createLessonProgressWrite(enrolment, lesson.id, clock.getNow());
    const isQueued = await enqueue({
      entityKind: 'lessonProgress',
      entityId: write.id,
      label: lesson.title,
      operation: { type: 'ownerWrite', write },
    });
    if (isQueued) {
      haptics.signalSuccess();
    }
  }

  if (!isCompleted) {
    return <Button icon="check" label={t('learning.lesson.markComplete')} onPress={markComplete} />;
  }
  return nextLesson ? (
    <Button
      icon="arrow-right"
      label={t('learning.lesson.next')}
      onPress={() => navigation.replace('Lesson', { lessonId: nextLesson.id })}
    />
  ) : (
    <Button
      variant="secondary"
      label={t('learning.lesson.backToModules')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Learning' })}
    />
  );
}
