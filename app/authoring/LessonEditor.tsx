import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LessonArticle } from '@/app/learning/LessonArticle';
import { MediaField } from '@/app/media/MediaField';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import type { LessonFormValues } from '@/domain/authoring/schemas';
import type { Module, PublicationStatus } from '@/domain/learning/types';
import { FormattingToolbar } from './FormattingToolbar';
import { useBodyEditor } from './useBodyEditor';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useLessonForm } from './useLessonForm';
import type { EditableLesson } from './useModuleLessons';

interface LessonEditorProps {
  title: string;
  module: Module;
  lesson: EditableLesson;
}

export function LessonEditor({ title, module, lesson }: LessonEditorProps): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm, confirmDiscard } = useLessonForm(lesson.content);
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const { field: filesField } = useController({ control, name: 'files' });
  const { selectionProps, applyEdit } = useBodyEditor(form);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isAddingFiles, setIsAddingFiles] = useState(false);
  const [wasRestored] = useState(lesson.hasUnsavedChanges);
  const [previewValues, setPreviewValues] = useState<LessonFormValues | null>(null);
  // Going back closes the preview first.
  usePreventRemove(previewValues !== null, () => setPreviewValues(null));
  const currentStatus = (lesson.syncItem?.operation.input ?? lesson.storedLesson)?.status;

  function saveLesson(status: PublicationStatus): void {
    // Validation errors are shown beside the fields.
    setPreviewValues(null);
    void submitForm(status);
  }

  const saveButtons = (
    <Row>
      {currentStatus !== 'published' && (
        <Button
          flex={1}
          variant="secondary"
          label={t('authoring.lesson.saveDraft')}
          isDisabled={isSubmitting || isAddingFiles}
          onPress={() => saveLesson('draft')}
        />
      )}
      <Button
        flex={1}
        label={t(
          currentStatus === 'published' ? 'authoring.lesson.publishChanges' : 'authoring.publish',
        )}
        isDisabled={isSubmitting || isAddingFiles}
        onPress={() => saveLesson('published')}
      />
    </Row>
  );

  if (previewValues) {
    return (
      <Screen key="preview" title={t('authoring.lesson.preview')} footer={saveButtons}>
        <LessonArticle overline={module.title} {...previewValues} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon="eye-outline"
          label={t('authoring.lesson.preview')}
          isDisabled={isAddingFiles}
          onPress={() => setPreviewValues(form.getValues())}
        />
      }
      footer={
        <>
          <FormattingToolbar onEdit={applyEdit} />
          {!isKeyboardVisible && saveButtons}
        </>
      }
    >
      <ErrorBanner title={t('authoring.lesson.saveError')} error={lesson.syncItem?.error} />
      {wasRestored && (
        <Banner
          tone="info"
          message={t('authoring.lesson.restored')}
          action={{ label: t('common.discard'), onPress: confirmDiscard }}
        />
      )}
      <TextField control={control} name="title" label={t('authoring.title')} />
      <TextField
        control={control}
        name="body"
        label={t('authoring.lesson.body')}
        hint={t('authoring.lesson.bodyHint')}
        multiline
        scrollEnabled={false}
        contentStyle={styles.body}
        {...selectionProps}
      />
      <SectionHeader title={t('learning.lesson.attachments')} />
      <MediaField
        purpose="attachment"
        ownerId={lesson.content.id}
        files={filesField.value}
        onChange={filesField.onChange}
        onBusyChange={setIsAddingFiles}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 240 } });
