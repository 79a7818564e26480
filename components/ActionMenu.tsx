import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BottomSheet } from './BottomSheet';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

export interface MenuAction extends Action {
  isDestructive?: boolean;
}

interface ActionMenuProps {
  actions: readonly MenuAction[];
  /** Names the button and titles the sheet. */
  label?: string;
  icon?: IconName;
  variant?: 'outlined' | 'plain';
}

/** A button that lists its actions in a bottom sheet, within reach of one thumb. */
export function ActionMenu({
  actions,
  label,
  icon = 'dots-vertical',
  variant,
}: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = label ?? t('common.more');

  function runAction(action: MenuAction): void {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton icon={icon} variant={variant} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={title} onDismiss={() => setIsOpen(false)}>
          <ScrollView role="menu">
            {actions.map((action) => {
              const color = action.isDestructive ? 'error' : 'text';
              return (
                <Touchable
                  key={action.label}
                  role="menuitem"
                  aria-label={action.label}
                  onPress={() => runAction(action)}
                >
                  <ListRow
                    title={action.label}
                    titleColor={color}
                    leading={action.icon && <Icon name={action.icon} color={color} />}
                  />
                </Touchable>
              );
            })}
          </ScrollView>
        </BottomSheet>
      )}
    </>
  );
}
