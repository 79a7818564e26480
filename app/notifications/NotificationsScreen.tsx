import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { useFormatters } from '@/components/useFormatters';
import { mapLoadable } from '@/contexts/data/loadables';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useSession } from '@/contexts/SessionContext';
import { useNow } from '@/contexts/useNow';
import { getCalendarDate } from '@/domain/common/time';
import { buildNotificationsQuery } from '@/domain/notifications/queries';
import type { Notification } from '@/domain/notifications/types';
import { NotificationRow } from './NotificationRow';
import { useOpenTarget } from './useOpenTarget';
import { useMarkAllRead, useMarkRead, useQueuedReadIds, useUnreadCount } from './useReadState';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { user } = useSession();
  const now = useNow();
  const openTarget = useOpenTarget();
  const markRead = useMarkRead();
  const { markAllRead, isPending } = useMarkAllRead();
  const unreadCount = useUnreadCount();
  const queuedReadIds = useQueuedReadIds();
  const notificationsQuery = mapLoadable(
    usePagedDocuments(buildNotificationsQuery(user.id)),
    (rows) => rows.map((row) => ({ ...row, read: row.read || queuedReadIds.includes(row.id) })),
  );

  function openNotification(notification: Notification): void {
    if (!notification.read) markRead(notification.id, notification.title);
    openTarget(notification);
  }

  return (
    <ListScreen
      title={t('notifications.title')}
      actions={
        unreadCount > 0 && (
          <IconButton
            icon="check-all"
            label={t('notifications.markAllRead')}
            isLoading={isPending}
            onPress={markAllRead}
          />
        )
      }
      query={notificationsQuery}
      errorTitle={t('notifications.loadError')}
      empty={{
        icon: 'bell-outline',
        title: t('notifications.emptyTitle'),
        message: t('notifications.emptyMessage'),
      }}
      getKey={(notification) => notification.id}
      getSectionTitle={({ createdAt }) => formatRelativeDay(getCalendarDate(createdAt), now)}
      renderRow={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
    />
  );
}
