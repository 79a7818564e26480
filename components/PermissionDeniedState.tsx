import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from './EmptyState';

interface PermissionDeniedStateProps extends Pick<EmptyStateProps, 'icon' | 'title' | 'message'> {
  onOpenSettings: () => void;
}

export function PermissionDeniedState({
  onOpenSettings,
  ...stateProps
}: PermissionDeniedStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...stateProps}
      tone="warning"
      action={{ label: t('common.openSettings'), icon: 'cog-outline', onPress: onOpenSettings }}
    />
  );
}
