import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { useSyncItems } from '@/contexts/data/useSyncQueue';

/** Renders nothing without unsent work. A notification's read flag is not work. */
export function SyncStatusBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useSyncItems().filter((item) => item.entityKind !== 'notification');
  const failedCount = items.filter((item) => item.status === 'failed').length;
  const action = { label: t('sync.view'), onPress: () => navigation.navigate('SyncQueue') };
  if (failedCount > 0) {
    return (
      <Banner
        tone="error"
        message={t('sync.failedCount', { count: failedCount })}
        action={action}
      />
    );
  }
  if (items.length > 0) {
    return (
      <Banner
        tone="info"
        icon="cloud-sync-outline"
        message={t('sync.waitingCount', { count: items.length })}
        action={action}
      />
    );
  }
  return null;
}
