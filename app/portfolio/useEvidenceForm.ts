import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEnqueueUpload } from '@/app/media/useUploads';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { useZodForm } from '@/components/form/useZodForm';
import { useAutosave } from '@/contexts/data/useAutosave';
import { useSyncActions } from '@/contexts/data/useSyncQueue';
import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { evidenceFormSchema, type EvidenceFormValues } from '@/domain/portfolio/schemas';
import {
  useEvidenceDrafts,
  useUnsentEvidence,
  type EvidenceDraft,
  type UnsentEvidence,
} from './useUnsentEvidence';

interface EvidenceFormState {
  form: UseFormReturn<EvidenceFormValues>;
  /** Undefined until the form has been saved. */
  savedEvidence: UnsentEvidence | undefined;
  saveForm: () => Promise<void>;
  submitForm: () => Promise<void>;
  confirmDiscard: () => Promise<void>;
}

export function useEvidenceForm({
  returnComment,
  ...initialValues
}: EvidenceDraft): EvidenceFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { confirm } = useDialog();
  const { showMessage } = useSnackbar();
  const { discardItem } = useSyncActions();
  const enqueueUpload = useEnqueueUpload();
  const { saveDraft, removeDraft } = useEvidenceDrafts();
  const savedEvidence = useUnsentEvidence().find(({ draft }) => draft.id === initialValues.id);
  const form = useZodForm(evidenceFormSchema, initialValues);

  async function saveForm(): Promise<void> {
    await saveDraft({ ...form.getValues(), returnComment });
  }

  const { cancelPendingSave } = useAutosave(form, saveForm);

  async function removeSavedForm(): Promise<void> {
    cancelPendingSave();
    await removeDraft(initialValues.id);
  }

  // The form is saved before the camera opens, so a cancelled photo would leave a blank draft.
  const removeBlankDraft = useEffectEvent(() => {
    const { files, title, task, description } = form.getValues();
    if (files.length === 0 && !title && !task && !description) {
      void removeSavedForm();
    }
  });
  useEffect(() => navigation.addListener('beforeRemove', () => removeBlankDraft()), [navigation]);

  async function enqueueEvidence({ files, ...input }: EvidenceFormValues): Promise<void> {
    const isQueued = await enqueueUpload({
      entityKind: 'evidence',
      entityId: input.id,
      label: input.title,
      name: 'submitEvidence',
      input,
      files,
    });
    if (isQueued) {
      haptics.signalSuccess();
      showMessage(t('portfolio.form.queued'));
      await removeSavedForm();
      navigation.popTo('Tabs', { screen: 'Portfolio' });
    }
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('portfolio.form.discardTitle'),
      message: t('portfolio.form.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    const failedItem = savedEvidence?.syncItem;
    if (isConfirmed && (!failedItem || (await discardItem(failedItem.id)))) {
      await removeSavedForm();
      navigation.goBack();
    }
  }

  return {
    form,
    savedEvidence,
    saveForm,
    submitForm: form.handleSubmit(enqueueEvidence),
    confirmDiscard,
  };
}
