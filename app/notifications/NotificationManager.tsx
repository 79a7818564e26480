import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { PushMessage } from '@/services/push/PushService';
import { ClassReminders } from './ClassReminders';
import { useHasStartupFinished } from './useHasStartupFinished';
import { useIncomingNotifications } from './useIncomingNotifications';
import { useOpenTarget } from './useOpenTarget';
import { usePushPermission } from './usePushPermission';
import { useMarkRead } from './useReadState';

function usePushHandlers(): void {
  const { push } = useServices();
  const { user, session } = useSession();
  const openTarget = useOpenTarget();
  const markRead = useMarkRead();

  const openMessage = useEffectEvent(({ userId, notificationId, title, target }: PushMessage) => {
    if (userId !== user.id) return;
    if (notificationId) markRead(notificationId, title);
    openTarget(target);
  });

  // A reminder was scheduled earlier, so its session may have changed since.
  const refreshReminderTarget = useEffectEvent(({ notificationId, target }: PushMessage) => {
    if (notificationId === null) void session.refreshCollections([target.refCollection]);
  });

  useEffect(() => push.onOpen((message) => openMessage(message)), [push]);
  useEffect(() => push.onReceive((message) => refreshReminderTarget(message)), [push]);
}

function usePermissionPrompt(isEnabled: boolean): void {
  const { permission, requestPermission } = usePushPermission();
  const showPrompt = useEffectEvent(requestPermission);
  useEffect(() => {
    if (isEnabled && permission === 'undetermined') showPrompt();
  }, [isEnabled, permission]);
}

/** Connects PushService to the signed-in user. Must be mounted inside a screen of the root stack. */
export function NotificationManager(): ReactElement | null {
  // On a slow connection, the reads for reminders must not delay those of the first screen.
  const hasStartupFinished = useHasStartupFinished();
  usePushHandlers();
  useIncomingNotifications();
  usePermissionPrompt(hasStartupFinished);
  return hasStartupFinished ? <ClassReminders /> : null;
}
