import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { PersonPickerSheet } from '@/app/people/PersonPickerSheet';
import { FloatingButton } from '@/components/FloatingButton';
import type { IconName } from '@/components/Icon';
import type { Option } from '@/components/Option';
import { useDialog } from '@/contexts/DialogContext';

export function AddLearnersButton({ cohortId }: { cohortId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { choose } = useDialog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('programmes.addLearners');

  function createOption(
    value: 'invite' | 'enrol' | 'import',
    icon: IconName,
  ): Option<typeof value> {
    return {
      value,
      icon,
      label: t(`programmes.addMethods.${value}.label`),
      description: t(`programmes.addMethods.${value}.description`),
    };
  }

  async function chooseMethod(): Promise<void> {
    const options = [
      createOption('invite', 'account-plus-outline'),
      createOption('import', 'file-table-outline'),
      createOption('enrol', 'account-search-outline'),
    ];
    const method = await choose({ title, options });
    if (method === 'invite') {
      navigation.navigate('InvitePerson', { cohortId });
    } else if (method === 'import') {
      navigation.navigate('ImportLearners', { cohortId });
    } else if (method === 'enrol') {
      setIsPickerOpen(true);
    }
  }

  return (
    <>
      <FloatingButton icon="account-plus-outline" label={title} onPress={chooseMethod} />
      {isPickerOpen && (
        <PersonPickerSheet
          title={t('programmes.chooseLearner')}
          personRole="learner"
          onSelect={({ id }) => navigation.navigate('EnrolLearner', { learnerId: id, cohortId })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
