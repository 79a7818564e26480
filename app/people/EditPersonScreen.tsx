import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/app/admin/QueryScreen';
import { useFormCommand } from '@/app/admin/useFormCommand';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { Button } from '@/components/Button';
import { useZodForm } from '@/components/form/useZodForm';
import { Screen } from '@/components/Screen';
import { combineLoadables } from '@/contexts/data/loadables';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useDialog } from '@/contexts/DialogContext';
import { useSession } from '@/contexts/SessionContext';
import { personDetailsSchema, type PersonDetails } from '@/domain/people/schemas';
import type { User } from '@/domain/people/types';
import { PersonFields } from './PersonFields';
import { useIdentityNumber } from './useIdentityNumber';

interface PersonFormProps {
  user: User;
  identityNumber: string;
}

function PersonForm({ user, identityNumber }: PersonFormProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const isOwnAccount = useSession().user.id === user.id;
  const { control, handleSubmit } = useZodForm(personDetailsSchema, {
    fullName: user.fullName,
    email: user.email,
    identityNumber,
    registrationNumber: user.registrationNumber ?? '',
  });
  const { isDirty } = useFormState({ control });
  const { execute, isPending } = useFormCommand('updateUser', {
    isDirty,
    errorTitle: t('people.saveError'),
  });

  function confirmEmailChange(email: string): Promise<boolean> {
    const messageKey = user.role === 'learner' ? 'message' : 'staffMessage';
    return confirm({
      title: t('people.emailChange.title'),
      message: t(`people.emailChange.${messageKey}`, { name: user.fullName, email }),
      confirmLabel: t('people.emailChange.confirm'),
    });
  }

  async function saveDetails(details: PersonDetails): Promise<void> {
    if (details.email === user.email || (await confirmEmailChange(details.email))) {
      execute({ ...details, userId: user.id });
    }
  }

  return (
    <Screen
      title={t('people.editTitle')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isPending}
          onPress={handleSubmit(saveDetails)}
        />
      }
    >
      <PersonFields
        control={control}
        personRole={user.role}
        emailHint={t(isOwnAccount ? 'people.ownEmailHint' : 'people.emailHint')}
        isEmailEditable={!isOwnAccount}
      />
    </Screen>
  );
}

export function EditPersonScreen({ route }: RouteProps<'EditPerson'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const personQuery = combineLoadables({
    user: useRequiredDocument('users', userId),
    identityNumber: useIdentityNumber(userId),
  });
  return (
    <QueryScreen
      title={t('people.editTitle')}
      query={personQuery}
      errorTitle={t('people.personLoadError')}
    >
      {(person) => <PersonForm {...person} />}
    </QueryScreen>
  );
}
