import { useState, type ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePublishedModules } from '@/app/learning/usePublishedModules';
import { MediaField } from '@/app/media/MediaField';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FieldMessage } from '@/components/form/FieldMessage';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Enrolment } from '@/domain/enrolments/types';
import { getModuleLabel } from '@/domain/logbook/getModuleLabel';
import { DeclarationField } from './DeclarationField';
import { TaskField } from './TaskField';
import { useEvidenceForm } from './useEvidenceForm';
import type { EvidenceDraft } from './useUnsentEvidence';

interface EvidenceFormProps {
  /** Read once, when the form mounts. */
  initialDraft: EvidenceDraft;
  enrolment: Enrolment;
}

export function EvidenceForm({ initialDraft, enrolment }: EvidenceFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, savedEvidence, saveForm, submitForm, confirmDiscard } =
    useEvidenceForm(initialDraft);
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const {
    field: { ref: filesRef, ...filesField },
    fieldState: filesState,
  } = useController({ control, name: 'files' });
  const [isAddingFiles, setIsAddingFiles] = useState(false);
  const moduleId = useWatch({ control, name: 'moduleId' });
  const modulesQuery = usePublishedModules(enrolment.programmeId);
  const modules = modulesQuery.data ?? [];
  const module = modules.find(({ id }) => id === moduleId);
  const isEnrolmentActive = enrolment.status === 'active';
  const isResubmission = initialDraft.itemId !== initialDraft.id;
  return (
    <Screen
      title={t(isResubmission ? 'portfolio.form.resubmissionTitle' : 'portfolio.form.screenTitle')}
      actions={
        savedEvidence && (
          <IconButton
            icon="trash-can-outline"
            label={t('portfolio.form.discard')}
            onPress={confirmDiscard}
          />
        )
      }
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <FieldMessage errorMessage={t('portfolio.form.incomplete')} />
          )}
          <Button
            label={t('common.submit')}
            isLoading={isSubmitting}
            isDisabled={isAddingFiles || !isEnrolmentActive}
            onPress={submitForm}
          />
        </>
      }
    >
      {isEnrolmentActive ? (
        <ErrorBanner title={t('portfolio.form.sendError')} error={savedEvidence?.syncItem?.error} />
      ) : (
        <Banner tone="warning" message={t('home.errors.enrolment_not_active')} />
      )}
      {initialDraft.returnComment && (
        <Banner
          tone="warning"
          icon="message-text-outline"
          title={t('portfolio.form.returnComment')}
          message={initialDraft.returnComment}
        />
      )}
      <MediaField
        ref={filesRef}
        purpose="evidence"
        ownerId={initialDraft.id}
        files={filesField.value}
        onChange={filesField.onChange}
        onBusyChange={setIsAddingFiles}
        onBeforePick={saveForm}
        errorMessage={filesState.error?.message}
      />
      <TextField control={control} name="title" label={t('portfolio.form.title')} />
      {!modulesQuery.data && (
        <ErrorBanner
          title={t('learning.loadError')}
          error={modulesQuery.error}
          onRetry={modulesQuery.refetch}
        />
      )}
      {modulesQuery.data?.length === 0 && (
        <Banner tone="info" message={t('learning.emptyMessage')} />
      )}
      <SelectField
        control={control}
        name="moduleId"
        label={t('portfolio.form.module')}
        options={modules.map((option) => ({ value: option.id, label: getModuleLabel(option) }))}
        onValueChange={() =>
          module?.tasks.includes(form.getValues('task')) && form.setValue('task', '')
        }
      />
      <TaskField key={module?.id} control={control} tasks={module?.tasks ?? []} />
      <TextField
        control={control}
        name="description"
        label={t('portfolio.form.description')}
        hint={t('portfolio.form.descriptionHint')}
        multiline
      />
      <DeclarationField control={control} />
      <Text variant="caption" align="center">
        {t('portfolio.form.autosave')}
      </Text>
    </Screen>
  );
}
