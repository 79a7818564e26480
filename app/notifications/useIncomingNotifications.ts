import { useRef, useState } from 'react';
import { i18n } from '@/config/i18n';
import { useLiveRows } from '@/contexts/data/useLiveRows';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { Timestamp } from '@/domain/common/time';
import {
  buildNewNotificationsQuery,
  buildNotificationsQuery,
  buildUnreadNotificationsQuery,
} from '@/domain/notifications/queries';
import type { Notification } from '@/domain/notifications/types';
import { createCountOptions } from '@/services/cache/queryOptions';
import { logFailure } from '@/services/common/logFailure';
import type { PushMessage } from '@/services/push/PushService';
import { formatNotificationMessage } from './formatNotificationMessage';
import { loadMutedKinds } from './useMutedKinds';

const EPOCH = new Date(0).toISOString();

function createPushMessage(notification: Notification): PushMessage {
  const { id, userId, title, refCollection, refId, enrolmentId } = notification;
  return {
    id,
    userId,
    title,
    body: formatNotificationMessage(notification, i18n.t),
    target: { refCollection, refId, enrolmentId },
    notificationId: id,
  };
}

/** A notification that the server replaces keeps its id and gets a new createdAt. */
function getVersionKey({ id, createdAt }: Notification): string {
  return `${id}/${createdAt}`;
}

/** Displays the notifications that arrive while the app runs, and reloads what they refer to. */
export function useIncomingNotifications(): void {
  const { push } = useServices();
  const { user, session } = useSession();
  const initialCreatedAt = useRef<Timestamp>(null);
  const handledVersionKeys = useRef(new Set<string>());
  const [createdAfter, setCreatedAfter] = useState<Timestamp | null>(null);

  async function showNotifications(notifications: Notification[]): Promise<void> {
    const mutedKinds = await loadMutedKinds(session, user.id);
    for (const notification of notifications) {
      if (!notification.read && !mutedKinds.includes(notification.kind)) {
        await push.showMessage(createPushMessage(notification));
      }
    }
  }

  function detectFirstArrival([newest]: Notification[]): void {
    const createdAt = newest?.createdAt ?? EPOCH;
    if (initialCreatedAt.current === null) {
      initialCreatedAt.current = createdAt;
    } else if (createdAt > initialCreatedAt.current) {
      setCreatedAfter(initialCreatedAt.current);
    }
  }

  function handleArrivals(notifications: Notification[]): void {
    const handledKeys = handledVersionKeys.current;
    const arrivals = notifications.filter((row) => !handledKeys.has(getVersionKey(row)));
    if (arrivals.length === 0) return;
    arrivals.forEach((arrival) => handledKeys.add(getVersionKey(arrival)));
    const refCollections = arrivals.map(({ refCollection }) => refCollection);
    void session.refreshCollections(['notifications', ...refCollections]);
    void logFailure('Displaying notifications', showNotifications(arrivals));
  }

  // The listener on the newest notification costs one read at start-up. It is replaced at the first
  // arrival, because it misses a later commit whose createdAt is not later, as in the daily job.
  const listener =
    createdAfter === null
      ? { query: { ...buildNotificationsQuery(user.id), limit: 1 }, applyRows: detectFirstArrival }
      : { query: buildNewNotificationsQuery(user.id, createdAfter), applyRows: handleArrivals };
  const { queryKey } = createCountOptions(session.reader, buildUnreadNotificationsQuery(user.id));
  useLiveRows({ ...listener, queryKey });
}
