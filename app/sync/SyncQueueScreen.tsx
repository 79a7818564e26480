import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListScreen } from '@/components/ListScreen';
import { Text } from '@/components/Text';
import { useSyncItems } from '@/contexts/data/useSyncQueue';
import { useSession } from '@/contexts/SessionContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { SyncItemCard } from './SyncItemCard';

export function SyncQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useSession();
  const { showMessage } = useSnackbar();
  const items = useSyncItems();
  const failedItems = items.filter((item) => item.status === 'failed');
  const waitingItems = items.filter((item) => item.status === 'waiting');

  async function sendWaitingItems(): Promise<void> {
    showMessage(t('sync.sending'));
    await session.synchronize();
  }

  return (
    <ListScreen
      title={t('sync.title')}
      header={items.length > 0 && <Text variant="secondary">{t('sync.explanation')}</Text>}
      footer={
        waitingItems.length > 0 && (
          <Button icon="sync" label={t('sync.sendNow')} onPress={sendWaitingItems} />
        )
      }
      query={{
        data: [...failedItems, ...waitingItems],
        error: null,
        updatedAt: 0,
        refetch: sendWaitingItems,
      }}
      errorTitle={t('sync.title')}
      empty={{
        icon: 'cloud-check-outline',
        tone: 'success',
        title: t('sync.emptyTitle'),
        message: t('sync.emptyMessage'),
      }}
      layout="cards"
      getKey={(item) => item.id}
      renderRow={(item) => <SyncItemCard item={item} />}
    />
  );
}
