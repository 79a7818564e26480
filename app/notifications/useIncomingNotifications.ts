import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { Timestamp } from '@/domain/common/time';
import { restrictQueryToProvider } from '@/domain/database/query';
import {
  buildNewNotificationsQuery,
  buildNotificationsQuery,
} from '@/domain/notifications/queries';
import type { Notification } from '@/domain/notifications/types';
import { formatNotificationMessage } from './formatNotificationMessage';
import { loadMutedKinds } from './useMutedKinds';

const EPOCH = new Date(0).toISOString();

/**
 * Displays the notifications that arrive while the app runs, and refreshes the list and the count.
 * It listens to the newest notification only, so starting the app costs one document read.
 */
export function useIncomingNotifications(): void {
  const { t } = useTranslation();
  const { database, push } = useServices();
  const { user, session } = useSession();
  const newestCreatedAtRef = useRef<Timestamp | null>(null);

  async function showNotificationsAfter(createdAfter: Timestamp): Promise<void> {
    const [notifications, mutedKinds] = await Promise.all([
      session.reader.listDocuments(buildNewNotificationsQuery(user.id, createdAfter)),
      loadMutedKinds(session, user.id),
    ]);
    for (const notification of notifications) {
      const { id, userId, kind, read, title, refCollection, refId, enrolmentId } = notification;
      if (read || mutedKinds.includes(kind)) continue;
      await push.showMessage({
        id,
        userId,
        title,
        body: formatNotificationMessage(notification, t),
        target: { refCollection, refId, enrolmentId },
        notificationId: id,
      });
    }
  }

  // After a failure the reload fails for the same reason, which the list then shows with Retry.
  const refreshNotifications = useEffectEvent(
    () => void session.refreshCollections(['notifications']),
  );

  const handleNewest = useEffectEvent((newest: Notification | undefined) => {
    const previousCreatedAt = newestCreatedAtRef.current;
    const createdAt = newest?.createdAt ?? EPOCH;
    newestCreatedAtRef.current = createdAt;
    if (previousCreatedAt !== null && createdAt > previousCreatedAt) {
      refreshNotifications();
      showNotificationsAfter(previousCreatedAt).catch(() => refreshNotifications());
    }
  });

  useEffect(() => {
    const query = { ...buildNotificationsQuery(user.id), limit: 1 };
    return database.watchDocuments(restrictQueryToProvider(query, user.providerId), {
      onData: ([newest]) => handleNewest(newest),
      onError: () => refreshNotifications(),
    });
  }, [database, user.id, user.providerId]);
}
