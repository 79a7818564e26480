import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormCommand } from '@/app/admin/useFormCommand';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useDocument } from '@/contexts/data/useDocument';
import { LearnerCard } from './LearnerCard';
import { NewEnrolmentFields } from './NewEnrolmentFields';
import { useEnrolmentForm } from './useEnrolmentForm';

export function EnrolLearnerScreen({ route }: RouteProps<'EnrolLearner'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { learnerId, cohortId } = route.params;
  const learner = useDocument('users', learnerId).data;
  const { control, handleSubmit } = useEnrolmentForm({ cohortId });
  const { isDirty } = useFormState({ control });
  const { execute, isPending } = useFormCommand('enrolLearner', {
    isDirty,
    errorTitle: t('enrolments.enrolError'),
    leaveForm: ({ enrolmentId }) => navigation.replace('EnrolmentDetail', { enrolmentId }),
  });
  return (
    <Screen
      title={t('enrolments.enrolTitle')}
      footer={
        <Button
          label={t('enrolments.enrol')}
          isLoading={isPending}
          onPress={handleSubmit((enrolment) => execute({ learnerId, enrolment }))}
        />
      }
    >
      {learner && <LearnerCard name={learner.fullName} subtitle={learner.email} />}
      <NewEnrolmentFields control={control} />
    </Screen>
  );
}
