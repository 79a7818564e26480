import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaThumbnail } from '@/app/media/MediaThumbnail';
import { UploadStatus } from '@/app/media/UploadStatus';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { useSyncActions } from '@/contexts/data/useSyncQueue';
import { useDialog } from '@/contexts/DialogContext';
import type { QueuedDocument } from './useQueuedDocument';

export function QueuedDocumentCard({ item }: { item: QueuedDocument }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { retryItem, discardItem } = useSyncActions();
  const [file] = item.operation.files;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('documents.discardTitle'),
      message: t('documents.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardItem(item.id);
    }
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={file && <MediaThumbnail file={file} size={56} />}
          title={item.label}
          action={
            <IconButton
              variant="plain"
              icon="trash-can-outline"
              label={t('documents.discardUpload')}
              onPress={confirmDiscard}
            />
          }
        >
          <UploadStatus item={item} />
        </ListRow>
      </RowGroup>
      {item.status === 'waiting' && <Text variant="secondary">{t('documents.queuedHint')}</Text>}
      <ErrorBanner
        title={t('documents.uploadError')}
        error={item.error}
        onRetry={() => retryItem(item.id)}
      />
    </>
  );
}
