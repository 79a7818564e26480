import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormCommand } from '@/app/admin/useFormCommand';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Screen } from '@/components/Screen';
import { useToday } from '@/contexts/useNow';
import { statusChangeSchema } from '@/domain/enrolments/schemas';
import { getChangeDateRange, isReasonRequired } from '@/domain/enrolments/statusRules';
import type { Enrolment, EnrolmentStatus } from '@/domain/enrolments/types';
import { EnrolmentQueryScreen } from './EnrolmentQueryScreen';
import { LearnerCard } from './LearnerCard';

interface StatusFormProps {
  enrolment: Enrolment;
  status: EnrolmentStatus;
}

function StatusForm({ enrolment, status }: StatusFormProps): ReactElement {
  const { t } = useTranslation();
  const dateRange = getChangeDateRange(enrolment, useToday());
  const { control, handleSubmit } = useZodForm(statusChangeSchema, {
    enrolmentId: enrolment.id,
    status,
    date: dateRange.maximumDate,
    reason: '',
  });
  const { isDirty } = useFormState({ control });
  const { execute, isPending } = useFormCommand('changeEnrolmentStatus', {
    isDirty,
    errorTitle: t('enrolments.saveError'),
  });
  const title = t(`enrolments.statusActions.${status}`);
  return (
    <Screen
      title={title}
      footer={
        <Button
          variant={status === 'withdrawn' ? 'destructive' : 'primary'}
          label={title}
          isLoading={isPending}
          onPress={handleSubmit(execute)}
        />
      }
    >
      <LearnerCard name={enrolment.learnerName} subtitle={enrolment.cohortName} />
      <Banner tone="info" message={t(`enrolments.statusNotices.${status}`)} />
      <DateField control={control} name="date" label={t('enrolments.changeDate')} {...dateRange} />
      <TextField
        control={control}
        name="reason"
        label={t(isReasonRequired(status) ? 'enrolments.reason' : 'enrolments.optionalReason')}
        multiline
      />
    </Screen>
  );
}

export function ChangeStatusScreen({ route }: RouteProps<'ChangeEnrolmentStatus'>): ReactElement {
  const { enrolmentId, status } = route.params;
  return (
    <EnrolmentQueryScreen enrolmentId={enrolmentId}>
      {(enrolment) => <StatusForm enrolment={enrolment} status={status} />}
    </EnrolmentQueryScreen>
  );
}
