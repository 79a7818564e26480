import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDocumentCount } from '@/contexts/data/useDocuments';
import { useSyncActions, useSyncItems } from '@/contexts/data/useSyncQueue';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { removeDuplicates } from '@/domain/common/arrays';
import type { OwnerWrite } from '@/domain/database/ownerWrites';
import { PAGE_SIZE } from '@/domain/database/query';
import { iteratePages } from '@/domain/database/reader';
import { buildUnreadNotificationsQuery } from '@/domain/notifications/queries';

function createReadWrite(notificationId: string): OwnerWrite {
  return { type: 'update', collection: 'notifications', id: notificationId, data: { read: true } };
}

/** Notifications that were opened on this phone and that the server still holds as unread. */
export function useQueuedReadIds(): string[] {
  const items = useSyncItems().filter(
    ({ entityKind, status }) => entityKind === 'notification' && status === 'waiting',
  );
  return removeDuplicates(items.map((item) => item.entityId));
}

/** Returns 0 until the count is known. */
export function useUnreadCount(): number {
  const { user } = useSession();
  const { data: serverCount = 0 } = useDocumentCount(buildUnreadNotificationsQuery(user.id));
  const queuedReadIds = useQueuedReadIds();
  return Math.max(serverCount - queuedReadIds.length, 0);
}

/** Goes through the sync queue, so it works offline. */
export function useMarkRead(): (notificationId: string, title: string) => void {
  const { enqueue } = useSyncActions();
  return (notificationId, title) =>
    void enqueue({
      entityKind: 'notification',
      entityId: notificationId,
      label: title,
      operation: { type: 'ownerWrite', write: createReadWrite(notificationId) },
    });
}

/** Needs the server, because it covers notifications that the phone has not loaded. */
export function useMarkAllRead(): { markAllRead: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const { database } = useServices();
  const { user, session } = useSession();
  const { showError } = useSnackbar();

  async function writeReadFlags(): Promise<void> {
    const query = buildUnreadNotificationsQuery(user.id);
    for await (const notifications of iteratePages(session.reader, query, PAGE_SIZE)) {
      await Promise.all(
        notifications.map(({ id }) => database.applyOwnerWrite(createReadWrite(id))),
      );
    }
    await session.refreshCollections(['notifications']);
  }

  const { mutateAsync, isPending } = useMutation({ mutationFn: writeReadFlags });

  function markAllRead(): void {
    mutateAsync().catch((error) =>
      showError({ title: t('notifications.markAllReadError'), error, onRetry: markAllRead }),
    );
  }

  return { markAllRead, isPending };
}
