import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '@/components/CheckboxRow';
import { FieldMessage } from '@/components/form/FieldMessage';
import { RowGroup } from '@/components/RowGroup';
import type { EvidenceFormValues } from '@/domain/portfolio/schemas';

export function DeclarationField({
  control,
}: {
  control: Control<EvidenceFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'ownWorkDeclared' });
  return (
    <>
      <RowGroup>
        <CheckboxRow
          title={t('portfolio.form.declaration')}
          subtitle={t('portfolio.form.declarationDetail')}
          isChecked={field.value}
          onChange={field.onChange}
        />
      </RowGroup>
      <FieldMessage errorMessage={fieldState.error?.message} />
    </>
  );
}
