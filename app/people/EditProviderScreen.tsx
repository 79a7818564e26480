import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/app/admin/QueryScreen';
import { useFormCommand } from '@/app/admin/useFormCommand';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Screen } from '@/components/Screen';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useSession } from '@/contexts/SessionContext';
import { providerDetailsSchema } from '@/domain/people/schemas';
import type { Provider } from '@/domain/people/types';

function ProviderForm({
  provider: { name, accreditationNo },
}: {
  provider: Provider;
}): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(providerDetailsSchema, { name, accreditationNo });
  const { isDirty } = useFormState({ control });
  const { execute, isPending } = useFormCommand('updateProvider', {
    isDirty,
    errorTitle: t('people.saveError'),
  });
  return (
    <Screen
      title={t('people.provider.title')}
      footer={
        <Button label={t('common.save')} isLoading={isPending} onPress={handleSubmit(execute)} />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('people.provider.name')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="accreditationNo"
        label={t('people.provider.accreditationNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Banner tone="info" message={t('people.provider.notice')} />
    </Screen>
  );
}

export function EditProviderScreen(): ReactElement {
  const { t } = useTranslation();
  const providerQuery = useRequiredDocument('providers', useSession().user.providerId);
  return (
    <QueryScreen
      title={t('people.provider.title')}
      query={providerQuery}
      errorTitle={t('people.provider.loadError')}
    >
      {(provider) => <ProviderForm provider={provider} />}
    </QueryScreen>
  );
}
