import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { IconButton } from '@/components/IconButton';
import { useUnreadCount } from './useReadState';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      label={
        unreadCount > 0 ? t('notifications.bellLabel', { unreadCount }) : t('notifications.title')
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
