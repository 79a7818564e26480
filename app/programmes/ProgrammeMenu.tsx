import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBackIfFocused } from '@/app/navigation/goBackIfFocused';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { ActionMenu } from '@/components/ActionMenu';
import { useCommand } from '@/contexts/data/useCommand';
import { useDialog } from '@/contexts/DialogContext';
import type { Programme } from '@/domain/programmes/types';

export function ProgrammeMenu({ programme }: { programme: Programme }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = useDialog();
  const { id: programmeId, archived } = programme;
  const archiveCommand = useCommand('setProgrammeArchived', {
    errorTitle: t('programmes.saveError'),
  });
  const deleteCommand = useCommand('deleteProgramme', {
    errorTitle: t('programmes.deleteError'),
    onSuccess: () => goBackIfFocused(navigation),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('programmes.deleteQuestion', { name: programme.title }),
      message: t('programmes.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteCommand.execute({ programmeId });
    }
  }

  return (
    <ActionMenu
      actions={[
        {
          label: t('common.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('EditProgramme', { programmeId }),
        },
        {
          label: t(archived ? 'programmes.restore' : 'programmes.archive'),
          icon: archived ? 'archive-arrow-up-outline' : 'archive-outline',
          onPress: () => archiveCommand.execute({ programmeId, archived: !archived }),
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
