import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '@/components/Banner';
import { usePushPermission } from './usePushPermission';

export function PushPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permission = 'granted', requestPermission } = usePushPermission();
  if (permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: () => void Linking.openSettings() }
      : { label: t('notifications.turnOn'), onPress: requestPermission };
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t('notifications.permissionOff')}
      action={action}
    />
  );
}
