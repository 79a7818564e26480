import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from './DialogContext';

interface DiscardConfirmation {
  /** Call after a successful save and before navigating away, to skip the question. */
  allowLeaving: () => void;
}

/** Asks before the screen is removed while isDirty is true. */
export function useDiscardConfirmation(isDirty: boolean): DiscardConfirmation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const isLeavingAllowedRef = useRef(false);

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    const canLeave =
      isLeavingAllowedRef.current ||
      (await confirm({
        title: t('common.discardChanges.title'),
        message: t('common.discardChanges.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.discardChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  }

  usePreventRemove(isDirty, ({ data }) => void confirmRemoval(data.action));

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}
