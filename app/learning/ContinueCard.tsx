import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { HeroCard } from '@/components/HeroCard';
import { findLessonToContinue, listLessonIds } from '@/domain/learning/lessonOrder';
import type { Learning } from './useLearning';

export function ContinueCard({ learning }: { learning: Learning }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { modules, completedLessonIds } = learning;
  if (listLessonIds(modules).length === 0) {
    return null;
  }
  const position = findLessonToContinue(modules, completedLessonIds);
  if (!position) {
    return <HeroCard title={t('learning.allDoneTitle')} subtitle={t('learning.allDoneMessage')} />;
  }
  const { lesson, lessonIndex, module } = position;
  const lessonNumber = t('learning.lesson.position', {
    lessonNumber: lessonIndex + 1,
    lessonCount: module.publishedLessons.length,
  });
  return (
    <HeroCard
      overline={t(completedLessonIds.size > 0 ? 'learning.continue' : 'learning.start')}
      title={lesson.title}
      subtitle={`${module.title} · ${lessonNumber}`}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}
