import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { MentorsField } from './MentorsField';
import type { EnrolmentFieldProps } from './useEnrolmentForm';

export function EnrolmentDetailsFields({ control }: EnrolmentFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DateField control={control} name="startDate" label={t('enrolments.startDate')} />
      <DateField control={control} name="endDate" label={t('enrolments.endDate')} />
      <TextField
        control={control}
        name="workplace"
        label={t('enrolments.workplace')}
        hint={t('enrolments.workplaceHint')}
        autoCapitalize="words"
      />
      <MentorsField control={control} />
    </>
  );
}
