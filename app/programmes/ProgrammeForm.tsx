import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormCommand } from '@/app/admin/useFormCommand';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import {
  MAX_NQF_LEVEL,
  programmeInputSchema,
  type ProgrammeInput,
} from '@/domain/programmes/schemas';

const NQF_LEVELS = Array.from({ length: MAX_NQF_LEVEL }, (_, index) => index + 1);

interface ProgrammeFormProps {
  title: string;
  initialValues: Partial<ProgrammeInput>;
  leaveForm?: () => void;
}

export function ProgrammeForm({
  title,
  initialValues,
  leaveForm,
}: ProgrammeFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(programmeInputSchema, initialValues);
  const { isDirty } = useFormState({ control });
  const { execute, isPending } = useFormCommand('saveProgramme', {
    isDirty,
    errorTitle: t('programmes.saveError'),
    leaveForm,
  });
  return (
    <Screen
      title={title}
      footer={
        <Button label={t('common.save')} isLoading={isPending} onPress={handleSubmit(execute)} />
      }
    >
      <TextField
        control={control}
        name="title"
        label={t('programmes.fields.title')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="qualificationCode"
        label={t('programmes.fields.qualificationCode')}
        hint={t('programmes.fields.qualificationCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="nqfLevel"
        label={t('programmes.fields.nqfLevel')}
        options={NQF_LEVELS.map((level) => ({
          value: level,
          label: t('programmes.level', { level }),
        }))}
      />
      <SectionHeader title={t('programmes.requirements')} />
      <NumberField
        control={control}
        name="creditsRequired"
        label={t('programmes.fields.credits')}
      />
      <NumberField
        control={control}
        name="wilHoursRequired"
        label={t('programmes.fields.hours')}
        hint={t('programmes.fields.hoursHint')}
      />
    </Screen>
  );
}
