import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '@/components/CheckboxRow';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldMessage } from '@/components/form/FieldMessage';
import { RowGroup } from '@/components/RowGroup';
import { spacing } from '@/config/theme';
import type { EvidenceFormValues } from '@/domain/portfolio/schemas';

export function DeclarationField({
  control,
}: {
  control: Control<EvidenceFormValues>;
}): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'ownWorkDeclared' });
  return (
    <FieldFrame ref={ref} gap={spacing.gap}>
      <RowGroup>
        <CheckboxRow
          title={t('portfolio.form.declaration')}
          subtitle={t('portfolio.form.declarationDetail')}
          isChecked={value}
          onChange={onChange}
        />
      </RowGroup>
      <FieldMessage errorMessage={fieldState.error?.message} />
    </FieldFrame>
  );
}
