import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '@/contexts/data/useCommand';
import type { Module } from '@/domain/learning/types';
import { ContentMenu } from './ContentMenu';
import { createMoveActions } from './menuActions';
import { useModuleActions } from './useModuleActions';

interface ModuleListMenuProps {
  module: Module;
  /** The modules among which module can move. */
  siblings: Module[];
}

export function ModuleListMenu({ module, siblings }: ModuleListMenuProps): ReactElement {
  const { t } = useTranslation();
  const { menuActions, isPending } = useModuleActions(module);
  const moveCommand = useCommand('moveModule', { errorTitle: t('authoring.move.error') });
  const moveActions = createMoveActions(
    siblings,
    module,
    (direction) => moveCommand.execute({ moduleId: module.id, direction }),
    t,
  );
  return (
    <ContentMenu
      title={module.title}
      actions={[...moveActions, ...menuActions]}
      isPending={isPending || moveCommand.isPending}
    />
  );
}
