import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LessonArticle } from '@/app/learning/LessonArticle';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useSession } from '@/contexts/SessionContext';
import { useNewId } from '@/contexts/useNewId';
import { canEditContent } from '@/domain/authoring/permissions';
import { LessonEditor } from './LessonEditor';
import { useModuleLessons } from './useModuleLessons';

export function LessonFormScreen({ route }: RouteProps<'LessonForm'>): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const { moduleId, lessonId } = route.params;
  const newId = useNewId();
  const contentQuery = useModuleLessons(moduleId);
  const title = t(lessonId ? 'authoring.lesson.edit' : 'authoring.lesson.add');
  if (!contentQuery.data) {
    return (
      <Screen title={title}>
        <QueryFallback query={contentQuery} errorTitle={t('learning.lesson.loadError')} />
      </Screen>
    );
  }

  const { module, lessons } = contentQuery.data;
  const id = lessonId ?? newId;
  const lesson = lessons.find(({ content }) => content.id === id) ?? {
    content: { id, moduleId, title: '', body: '', files: [] },
    hasUnsavedChanges: false,
  };
  if (lesson.storedLesson && !canEditContent(user, lesson.storedLesson)) {
    return (
      <Screen title={t('authoring.lesson.preview')}>
        <Banner
          tone="info"
          message={t('authoring.errors.not_author', { title: lesson.content.title })}
        />
        <LessonArticle overline={module.title} {...lesson.content} />
      </Screen>
    );
  }
  return <LessonEditor title={title} module={module} lesson={lesson} />;
}
