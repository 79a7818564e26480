import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import type { MenuAction } from '@/components/ActionMenu';
import { useCommand } from '@/contexts/data/useCommand';
import { useDialog } from '@/contexts/DialogContext';
import type { Module, PublicationStatus } from '@/domain/learning/types';
import { createDeleteAction, createStatusAction } from './menuActions';

interface ModuleActions {
  /** Publishes a draft, unpublishes a published module, or restores an archived one. */
  statusAction: MenuAction;
  menuActions: MenuAction[];
  isPending: boolean;
}

export function useModuleActions(module: Module, onDeleted?: () => void): ModuleActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = useDialog();
  const { id: moduleId, programmeId } = module;
  const statusCommand = useCommand('setModuleStatus', {
    errorTitle: t('authoring.module.changeError'),
  });
  const archiveCommand = useCommand('setModuleArchived', {
    errorTitle: t('authoring.module.changeError'),
  });
  const deleteCommand = useCommand('deleteModule', {
    errorTitle: t('authoring.module.deleteError'),
    onSuccess: () => onDeleted?.(),
  });

  function confirmAction(action: 'unpublish' | 'archive' | 'delete'): Promise<boolean> {
    return confirm({
      title: t(`authoring.module.${action}Title`, { title: module.title }),
      message: t(`authoring.module.${action}Message`),
      confirmLabel: t(action === 'delete' ? 'common.delete' : `authoring.${action}`),
      isDestructive: action === 'delete',
    });
  }

  async function setStatus(status: PublicationStatus): Promise<void> {
    if (status === 'published' || (await confirmAction('unpublish'))) {
      statusCommand.execute({ moduleId, status });
    }
  }

  async function archiveModule(): Promise<void> {
    if (await confirmAction('archive')) {
      archiveCommand.execute({ moduleId, archived: true });
    }
  }

  async function deleteModule(): Promise<void> {
    if (await confirmAction('delete')) {
      deleteCommand.execute({ moduleId });
    }
  }

  const isPending = statusCommand.isPending || archiveCommand.isPending || deleteCommand.isPending;
  const deleteAction = createDeleteAction(deleteModule, t);
  if (module.archived) {
    const restoreAction: MenuAction = {
      label: t('authoring.restore'),
      icon: 'archive-arrow-up-outline',
      onPress: () => archiveCommand.execute({ moduleId, archived: false }),
    };
    return { statusAction: restoreAction, menuActions: [restoreAction, deleteAction], isPending };
  }

  const statusAction = createStatusAction(module, setStatus, t);
  const menuActions: MenuAction[] = [
    {
      label: t('authoring.module.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('ModuleForm', { programmeId, moduleId }),
    },
    statusAction,
    { label: t('authoring.archive'), icon: 'archive-outline', onPress: archiveModule },
    deleteAction,
  ];
  return { statusAction, menuActions, isPending };
}
