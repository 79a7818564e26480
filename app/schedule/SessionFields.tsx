import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/components/FilterChips';
import { DateField } from '@/components/form/DateField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { Row } from '@/components/Row';
import type { SessionPlan } from '@/domain/schedule/schemas';
import { SESSION_TYPES } from '@/domain/schedule/types';
import type { SessionFormOptions } from './useSessionFormOptions';

interface SessionFieldsProps {
  control: Control<SessionPlan>;
  options: SessionFormOptions;
  isDateLocked?: boolean;
}

export function SessionFields({
  control,
  options,
  isDateLocked,
}: SessionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const typeField = useController({ control, name: 'details.type' }).field;
  const typeOptions = SESSION_TYPES.map((value) => ({
    value,
    label: t(`schedule.types.${value}`),
  }));
  return (
    <>
      <FilterChips options={typeOptions} value={typeField.value} onChange={typeField.onChange} />
      <TextField control={control} name="details.title" label={t('schedule.fields.title')} />
      <SelectField
        control={control}
        name="details.moduleId"
        label={t('schedule.fields.module')}
        options={options.moduleOptions}
      />
      <SelectField
        control={control}
        name="details.facilitatorId"
        label={t('schedule.fields.facilitator')}
        options={options.facilitatorOptions}
        paging={options.facilitatorPaging}
      />
      <TextField control={control} name="details.venue" label={t('schedule.fields.venue')} />
      <DateField
        control={control}
        name="details.date"
        label={t('schedule.fields.date')}
        isDisabled={isDateLocked}
        hint={isDateLocked ? t('schedule.errors.date_locked') : undefined}
      />
      <Row align="flex-start">
        <TimeField
          control={control}
          name="details.startTime"
          label={t('schedule.fields.startTime')}
          flex={1}
        />
        <TimeField
          control={control}
          name="details.endTime"
          label={t('schedule.fields.endTime')}
          flex={1}
        />
      </Row>
    </>
  );
}
