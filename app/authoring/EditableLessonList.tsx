import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadStatus } from '@/app/media/UploadStatus';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { spacing } from '@/config/theme';
import { useSession } from '@/contexts/SessionContext';
import { canEditContent } from '@/domain/authoring/permissions';
import { LessonMenu } from './LessonMenu';
import { PublicationChip } from './PublicationChip';
import type { EditableLesson } from './useModuleLessons';

export function EditableLessonList({ lessons }: { lessons: EditableLesson[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const storedLessons = lessons.flatMap(({ storedLesson }) => storedLesson ?? []);
  if (lessons.length === 0) {
    return (
      <EmptyState
        icon="text-box-plus-outline"
        title={t('learning.module.emptyTitle')}
        message={t('authoring.lesson.emptyMessage')}
      />
    );
  }
  return (
    <RowGroup>
      {lessons.map(({ content, hasUnsavedChanges, syncItem, storedLesson }) => (
        <ListRow
          key={content.id}
          title={content.title || t('authoring.lesson.untitled')}
          onPress={() =>
            navigation.navigate('LessonForm', { moduleId: content.moduleId, lessonId: content.id })
          }
          // A queued save would undo a change that the menu made in the meantime.
          action={
            !syncItem &&
            storedLesson &&
            canEditContent(user, storedLesson) && (
              <LessonMenu lesson={storedLesson} siblings={storedLessons} />
            )
          }
        >
          <Row wrap gap={spacing.tiny}>
            {storedLesson && <PublicationChip status={storedLesson.status} />}
            {hasUnsavedChanges && <PublicationChip status="unsaved" />}
          </Row>
          {syncItem && <UploadStatus item={syncItem} />}
        </ListRow>
      ))}
    </RowGroup>
  );
}
