import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SyncBadge } from '@/components/SyncBadge';
import type { LessonReference } from '@/domain/learning/types';
import type { Learning } from './useLearning';

interface LessonRowProps {
  lesson: LessonReference;
  lessonIndex: number;
  learning: Learning;
}

export function LessonRow({ lesson, lessonIndex, learning }: LessonRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompleted = learning.completedLessonIds.has(lesson.id);
  const lessonNumber = t('learning.lesson.number', { lessonNumber: lessonIndex + 1 });
  return (
    <ListRow
      leading={
        isCompleted ? (
          <IconTile isRound size={36} icon="check" tone="success" />
        ) : (
          <IconTile isRound size={36} icon="text" />
        )
      }
      title={lesson.title}
      subtitle={isCompleted ? `${lessonNumber} · ${t('learning.lesson.completed')}` : lessonNumber}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    >
      {learning.queuedLessonIds.includes(lesson.id) && <SyncBadge status="waiting" />}
    </ListRow>
  );
}
