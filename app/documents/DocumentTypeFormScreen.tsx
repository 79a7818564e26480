import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormCommand } from '@/app/admin/useFormCommand';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { QueryFallback } from '@/components/QueryFallback';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useNewId } from '@/contexts/useNewId';
import { documentTypeSchema } from '@/domain/documents/schemas';
import type { DocumentType } from '@/domain/documents/types';

function DocumentTypeForm({ documentType }: { documentType?: DocumentType }): ReactElement {
  const { t } = useTranslation();
  const newId = useNewId();
  const { id = newId, name = '', required = true, validityMonths = null } = documentType ?? {};
  const { control, handleSubmit, setValue } = useZodForm(documentTypeSchema, {
    id,
    name,
    required,
    validityMonths,
  });
  const isRequired = useWatch({ control, name: 'required' });
  const { isDirty } = useFormState({ control });
  const saveCommand = useFormCommand('saveDocumentType', {
    isDirty,
    errorTitle: t('documents.types.saveError'),
  });

  return (
    <Screen
      title={t(documentType ? 'documents.types.editTitle' : 'documents.types.newTitle')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saveCommand.isPending}
          onPress={handleSubmit(saveCommand.execute)}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('documents.types.name')}
        hint={t('documents.types.nameHint')}
      />
      <NumberField
        control={control}
        name="validityMonths"
        label={t('documents.types.validityMonths')}
        hint={t('documents.types.validityHint')}
      />
      <RowGroup>
        <SwitchRow
          title={t('documents.groups.required')}
          subtitle={t('documents.types.requiredHint')}
          value={isRequired}
          onChange={(value) => setValue('required', value, { shouldDirty: true })}
        />
      </RowGroup>
    </Screen>
  );
}

export function DocumentTypeFormScreen({ route }: RouteProps<'DocumentTypeForm'>): ReactElement {
  const { typeId } = route.params;
  const { t } = useTranslation();
  const typeQuery = useRequiredDocument('documentTypes', typeId);
  if (typeId && !typeQuery.data) {
    return (
      <Screen title={t('documents.types.editTitle')}>
        <QueryFallback query={typeQuery} errorTitle={t('documents.types.loadError')} />
      </Screen>
    );
  }
  return <DocumentTypeForm documentType={typeQuery.data} />;
}
