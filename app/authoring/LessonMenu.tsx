import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/contexts/data/useCommand';
import { useDialog } from '@/contexts/DialogContext';
import type { Lesson } from '@/domain/learning/types';
import { ContentMenu } from './ContentMenu';
import { createDeleteAction, createMoveActions, createStatusAction } from './menuActions';
import { useUnsavedLessons } from './useModuleLessons';

interface LessonMenuProps {
  lesson: Lesson;
  siblings: Lesson[];
}

export function LessonMenu({ lesson, siblings }: LessonMenuProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { removeDraft } = useUnsavedLessons();
  const { id: lessonId, title } = lesson;
  const moveCommand = useCommand('moveLesson', { errorTitle: t('authoring.move.error') });
  const statusCommand = useCommand('setLessonStatus', {
    errorTitle: t('authoring.lesson.changeError'),
  });
  const deleteCommand = useCommand('deleteLesson', {
    errorTitle: t('authoring.lesson.deleteError'),
    onSuccess: () => void removeDraft(lessonId),
  });

  async function deleteLesson(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('authoring.module.deleteTitle', { title }),
      message: t('authoring.lesson.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteCommand.execute({ lessonId });
    }
  }

  return (
    <ContentMenu
      title={title}
      isPending={moveCommand.isPending || statusCommand.isPending || deleteCommand.isPending}
      actions={[
        ...createMoveActions(
          siblings,
          lesson,
          (direction) => moveCommand.execute({ lessonId, direction }),
          t,
        ),
        createStatusAction(lesson, (status) => statusCommand.execute({ lessonId, status }), t),
        createDeleteAction(deleteLesson, t),
      ]}
    />
  );
}
