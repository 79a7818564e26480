import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionMenu } from '@/components/ActionMenu';
import { useCommand } from '@/contexts/data/useCommand';
import { useDialog } from '@/contexts/DialogContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { DocumentType } from '@/domain/documents/types';

type MenuActions = ComponentProps<typeof ActionMenu>['actions'];

/** Returns a function that lists the menu actions of a type. */
export function useDocumentTypeActions(): (documentType: DocumentType) => MenuActions {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { showMessage } = useSnackbar();
  const archiveCommand = useCommand('setDocumentTypeArchived', {
    errorTitle: t('documents.types.saveError'),
    onSuccess: (_, { archived }) =>
      showMessage(t(archived ? 'documents.types.archived' : 'documents.types.restored')),
  });
  const deleteCommand = useCommand('deleteDocumentType', {
    errorTitle: t('documents.types.deleteError'),
    onSuccess: () => showMessage(t('documents.types.deleted')),
  });

  async function confirmDeletion({ id, name }: DocumentType): Promise<void> {
    const isConfirmed = await confirm({
      title: t('documents.types.deleteTitle', { name }),
      message: t('documents.types.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteCommand.execute({ typeId: id });
    }
  }

  return (documentType) => {
    const { id: typeId, archived } = documentType;
    return [
      {
        label: t(archived ? 'documents.types.restore' : 'documents.types.archive'),
        icon: archived ? 'archive-arrow-up-outline' : 'archive-outline',
        onPress: () => archiveCommand.execute({ typeId, archived: !archived }),
      },
      {
        label: t('common.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => confirmDeletion(documentType),
      },
    ];
  };
}
