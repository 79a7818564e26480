import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { IconName } from '@/components/Icon';
import { PermissionDeniedState } from '@/components/PermissionDeniedState';
import type { MediaPermission } from '@/services/files/FileServices';

const ICON_BY_PERMISSION: Record<MediaPermission, IconName> = {
  camera: 'camera-off-outline',
  microphone: 'microphone-off',
  library: 'image-off-outline',
};

export function MediaPermissionState({
  permission,
}: {
  permission: MediaPermission;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <PermissionDeniedState
      icon={ICON_BY_PERMISSION[permission]}
      title={t(`media.permissions.${permission}.title`)}
      message={t(`media.permissions.${permission}.message`)}
      onOpenSettings={() => void Linking.openSettings()}
    />
  );
}
