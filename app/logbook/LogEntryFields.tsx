import type { ReactElement } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldMessage } from '@/components/form/FieldMessage';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { Row } from '@/components/Row';
import { useFormatters } from '@/components/useFormatters';
import type { Enrolment } from '@/domain/enrolments/types';
import type { LogEntryInput } from '@/domain/logbook/schemas';
import { useWorkplaceModuleOptions } from './useWorkplaceModuleOptions';

const BREAK_MINUTES_CHOICES = [15, 30, 45, 60, 75, 90, 120];

interface LogEntryFieldsProps {
  control: Control<LogEntryInput>;
  enrolment: Enrolment;
}

export function LogEntryFields({ control, enrolment }: LogEntryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { errors, defaultValues } = useFormState({ control });
  const moduleOptions = useWorkplaceModuleOptions(enrolment.programmeId);
  // An entry whose module was removed needs the field, so that the learner can clear it.
  const hasModuleField = moduleOptions.length > 0 || !!defaultValues?.moduleId;
  const breakOptions = BREAK_MINUTES_CHOICES.map((value) => ({
    value,
    label: formatDuration(value),
  }));
  const mentorOptions = enrolment.mentors.map(({ id, fullName }) => ({
    value: id,
    label: fullName,
  }));
  return (
    <>
      <Row align="flex-start">
        <TimeField
          control={control}
          name="startTime"
          label={t('logbook.fields.start')}
          flex={1}
          hasMessage={false}
        />
        <TimeField
          control={control}
          name="endTime"
          label={t('logbook.fields.end')}
          flex={1}
          hasMessage={false}
        />
      </Row>
      <FieldMessage errorMessage={(errors.startTime ?? errors.endTime ?? errors.date)?.message} />
      <SelectField
        control={control}
        name="breakMinutes"
        label={t('logbook.fields.break')}
        options={[{ value: 0, label: t('common.none') }, ...breakOptions]}
      />
      {hasModuleField && (
        <SelectField
          control={control}
          name="moduleId"
          label={t('logbook.fields.module')}
          options={[{ value: null, label: t('common.none') }, ...moduleOptions]}
        />
      )}
      <TextField control={control} name="task" label={t('logbook.fields.task')} multiline />
      <TextField
        control={control}
        name="workplace"
        label={t('logbook.fields.workplace')}
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="mentorId"
        label={t('logbook.fields.mentor')}
        options={mentorOptions}
        hint={mentorOptions.length === 0 ? t('logbook.noMentorHint') : undefined}
      />
    </>
  );
}
