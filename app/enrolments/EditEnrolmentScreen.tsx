import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormCommand } from '@/app/admin/useFormCommand';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import type { Enrolment } from '@/domain/enrolments/types';
import { EnrolmentDetailsFields } from './EnrolmentDetailsFields';
import { EnrolmentQueryScreen } from './EnrolmentQueryScreen';
import { LearnerCard } from './LearnerCard';
import { useEnrolmentForm } from './useEnrolmentForm';

function EnrolmentForm({ enrolment }: { enrolment: Enrolment }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useEnrolmentForm(enrolment);
  const { isDirty } = useFormState({ control });
  const { execute, isPending } = useFormCommand('updateEnrolment', {
    isDirty,
    errorTitle: t('enrolments.saveError'),
  });
  const submitForm = handleSubmit((values) =>
    execute({ enrolmentId: enrolment.id, enrolment: values }),
  );
  return (
    <Screen
      title={t('enrolments.editTitle')}
      footer={<Button label={t('common.save')} isLoading={isPending} onPress={submitForm} />}
    >
      <LearnerCard name={enrolment.learnerName} subtitle={enrolment.cohortName} />
      <EnrolmentDetailsFields control={control} />
    </Screen>
  );
}

export function EditEnrolmentScreen({ route }: RouteProps<'EditEnrolment'>): ReactElement {
  return (
    <EnrolmentQueryScreen enrolmentId={route.params.enrolmentId}>
      {(enrolment) => <EnrolmentForm enrolment={enrolment} />}
    </EnrolmentQueryScreen>
  );
}
