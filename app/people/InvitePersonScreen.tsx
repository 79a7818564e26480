import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NewEnrolmentFields } from '@/app/enrolments/NewEnrolmentFields';
import { useEnrolmentForm } from '@/app/enrolments/useEnrolmentForm';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { useZodForm } from '@/components/form/useZodForm';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Stepper } from '@/components/Stepper';
import { useCommand } from '@/contexts/data/useCommand';
import { useDiscardConfirmation } from '@/contexts/useDiscardConfirmation';
import {
  personDetailsSchema,
  type InvitationInput,
  type PersonDetails,
} from '@/domain/people/schemas';
import type { Role } from '@/domain/people/types';
import { InvitationReview } from './InvitationReview';
import { PersonFields } from './PersonFields';
import { RoleChoices } from './RoleChoices';
import { useStepIndex } from './useStepIndex';

type Step = 'role' | 'details' | 'enrolment' | 'review';

const EMPTY_DETAILS: PersonDetails = {
  fullName: '',
  email: '',
  identityNumber: '',
  registrationNumber: '',
};

function listSteps(role: Role, hasCohort: boolean): Step[] {
  if (hasCohort) {
    return ['details', 'enrolment', 'review'];
  }
  return role === 'learner'
    ? ['role', 'details', 'enrolment', 'review']
    : ['role', 'details', 'review'];
}

export function InvitePersonScreen({ route }: RouteProps<'InvitePerson'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role: initialRole = 'learner', cohortId } = route.params;
  const [invitation, setInvitation] = useState<InvitationInput>({
    ...EMPTY_DETAILS,
    role: initialRole,
    enrolment: null,
  });
  const [stepIndex, setStepIndex] = useStepIndex();
  const detailsForm = useZodForm(personDetailsSchema, EMPTY_DETAILS);
  const enrolmentForm = useEnrolmentForm({ cohortId });
  const { isDirty } = useFormState({ control: detailsForm.control });
  useDiscardConfirmation(isDirty && stepIndex === 0);
  const inviteCommand = useCommand('inviteUser', {
    errorTitle: t('people.inviteError'),
    onSuccess({ userId }) {
      if (navigation.isFocused()) {
        navigation.replace('PersonDetail', { userId });
      }
    },
  });
  const steps = listSteps(invitation.role, !!cohortId);
  const step = steps[stepIndex] ?? 'review';

  function completeStep(values: Partial<InvitationInput>): void {
    setInvitation({ ...invitation, ...values });
    setStepIndex(stepIndex + 1);
  }

  function changeRole(role: Role): void {
    setInvitation({ ...invitation, role, enrolment: null });
    detailsForm.setValue('registrationNumber', '');
  }

  const submitHandlerByStep: Record<Step, () => void> = {
    role: () => completeStep({}),
    details: detailsForm.handleSubmit(completeStep),
    enrolment: enrolmentForm.handleSubmit((enrolment) => completeStep({ enrolment })),
    review: () => inviteCommand.execute(invitation),
  };

  return (
    <Screen
      // Starts each step scrolled to its top.
      key={step}
      title={t('people.inviteTitle')}
      footer={
        <Row>
          {step === 'enrolment' && (
            <Button
              variant="secondary"
              label={t('people.enrolLater')}
              onPress={() => completeStep({ enrolment: null })}
            />
          )}
          <Button
            flex={1}
            label={t(step === 'review' ? 'people.sendInvitation' : 'common.next')}
            isLoading={inviteCommand.isPending}
            onPress={submitHandlerByStep[step]}
          />
        </Row>
      }
    >
      <Stepper steps={steps.map((name) => t(`people.steps.${name}`))} currentIndex={stepIndex} />
      {step === 'role' && <RoleChoices value={invitation.role} onChange={changeRole} />}
      {step === 'details' && (
        <PersonFields
          control={detailsForm.control}
          personRole={invitation.role}
          emailHint={t('people.newEmailHint')}
        />
      )}
      {step === 'enrolment' && <NewEnrolmentFields control={enrolmentForm.control} />}
      {step === 'review' && <InvitationReview invitation={invitation} />}
    </Screen>
  );
}
