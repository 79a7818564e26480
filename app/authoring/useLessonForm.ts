import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEnqueueUpload } from '@/app/media/useUploads';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { useZodForm } from '@/components/form/useZodForm';
import { useAutosave } from '@/contexts/data/useAutosave';
import { useDialog } from '@/contexts/DialogContext';
import { lessonFormSchema, type LessonFormValues } from '@/domain/authoring/schemas';
import type { PublicationStatus } from '@/domain/learning/types';
import { useUnsavedLessons, type LessonContent } from './useModuleLessons';

interface LessonFormState {
  form: UseFormReturn<LessonFormValues>;
  submitForm: (status: PublicationStatus) => Promise<void>;
  confirmDiscard: () => Promise<void>;
}

export function useLessonForm({
  id,
  moduleId,
  title,
  body,
  files,
}: LessonContent): LessonFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = useDialog();
  const enqueueUpload = useEnqueueUpload();
  const { saveDraft, removeDraft } = useUnsavedLessons();
  const form = useZodForm(lessonFormSchema, { title, body, files });
  const { cancelPendingSave } = useAutosave(form, (values) =>
    saveDraft({ ...values, id, moduleId }),
  );

  async function removeDraftAndClose(): Promise<void> {
    cancelPendingSave();
    await removeDraft(id);
    navigation.goBack();
  }

  async function enqueueLesson(values: LessonFormValues, status: PublicationStatus): Promise<void> {
    const isQueued = await enqueueUpload({
      entityKind: 'lesson',
      entityId: id,
      label: values.title,
      name: 'saveLesson',
      input: { id, moduleId, status, title: values.title, body: values.body },
      files: values.files,
    });
    if (isQueued) {
      await removeDraftAndClose();
    }
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('common.discardChanges.title'),
      message: t('authoring.lesson.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeDraftAndClose();
    }
  }

  return {
    form,
    submitForm: (status) => form.handleSubmit((values) => enqueueLesson(values, status))(),
    confirmDiscard,
  };
}
