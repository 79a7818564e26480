import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBackIfFocused } from '@/app/navigation/goBackIfFocused';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { ActionMenu } from '@/components/ActionMenu';
import { useCommand } from '@/contexts/data/useCommand';
import { useDialog } from '@/contexts/DialogContext';
import type { Cohort } from '@/domain/programmes/types';
import { useCohortNamePrompt } from './useCohortNamePrompt';

export function CohortMenu({ cohort }: { cohort: Cohort }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = useDialog();
  const promptForCohortName = useCohortNamePrompt(cohort.programmeId);
  const { execute } = useCommand('deleteCohort', {
    errorTitle: t('programmes.cohortDeleteError'),
    onSuccess: () => goBackIfFocused(navigation),
  });

  async function confirmDeletion(): Promise<void> {
    const title = t('programmes.deleteQuestion', { name: cohort.name });
    if (await confirm({ title, confirmLabel: t('common.delete'), isDestructive: true })) {
      execute({ cohortId: cohort.id });
    }
  }

  return (
    <ActionMenu
      actions={[
        {
          label: t('programmes.renameCohort'),
          icon: 'pencil-outline',
          onPress: () => promptForCohortName(cohort),
        },
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
