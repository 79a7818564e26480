import { useTranslation } from 'react-i18next';
import type { Loadable } from '@/components/Loadable';
import { mapLoadable } from '@/contexts/data/loadables';
import { useDocument } from '@/contexts/data/useDocument';
import { useSyncActions, useSyncItems } from '@/contexts/data/useSyncQueue';
import { useSession } from '@/contexts/SessionContext';
import type { NotificationKind } from '@/domain/notifications/types';
import type { UserSettings } from '@/domain/settings/types';
import { createDocumentOptions } from '@/services/cache/queryOptions';
import type { UserSession } from '@/services/session/UserSession';
import type { SyncItem } from '@/services/sync/types';

/** The newest queued change takes precedence over the server's copy. */
function selectMutedKinds(
  settings: UserSettings | null,
  syncItems: SyncItem[],
): NotificationKind[] {
  const queuedSettings = syncItems.flatMap(({ operation }) =>
    operation.type === 'ownerWrite' && operation.write.collection === 'userSettings'
      ? [operation.write.data]
      : [],
  );
  return (queuedSettings.at(-1) ?? settings)?.mutedNotificationKinds ?? [];
}

export async function loadMutedKinds(
  { queryClient, reader, syncQueue }: UserSession,
  userId: string,
): Promise<NotificationKind[]> {
  const settings = await queryClient.fetchQuery(
    createDocumentOptions(reader, 'userSettings', userId),
  );
  return selectMutedKinds(settings, syncQueue.getValue());
}

export function useMutedKinds(): Loadable<NotificationKind[]> {
  const { user } = useSession();
  const syncItems = useSyncItems();
  return mapLoadable(useDocument('userSettings', user.id), (settings) =>
    selectMutedKinds(settings, syncItems),
  );
}

export function useSaveMutedKinds(): (mutedKinds: NotificationKind[]) => void {
  const { t } = useTranslation();
  const { id, providerId } = useSession().user;
  const { enqueue } = useSyncActions();
  return (mutedNotificationKinds) =>
    void enqueue({
      entityKind: 'settings',
      entityId: id,
      label: t('notifications.title'),
      operation: {
        type: 'ownerWrite',
        write: {
          type: 'set',
          collection: 'userSettings',
          id,
          data: { id, providerId, mutedNotificationKinds },
        },
      },
    });
}
