import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaThumbnail } from '@/app/media/MediaThumbnail';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useNow } from '@/contexts/useNow';
import { buildDocumentQueueQuery } from '@/domain/documents/queries';

export function DocumentQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const navigation = useAppNavigation();
  const now = useNow();
  const queueQuery = usePagedDocuments(buildDocumentQueueQuery(), { isLive: true });
  return (
    <ListScreen
      title={t('documents.queue.title')}
      actions={
        <IconButton
          icon="file-cog-outline"
          label={t('documents.types.title')}
          onPress={() => navigation.navigate('DocumentTypes')}
        />
      }
      query={queueQuery}
      errorTitle={t('documents.loadError')}
      empty={{
        icon: 'file-check-outline',
        tone: 'success',
        title: t('documents.queue.emptyTitle'),
        message: t('documents.queue.emptyMessage'),
      }}
      getKey={(document) => document.id}
      getSectionTitle={() => t('documents.queue.oldestFirst')}
      renderRow={({ id, file, learnerName, typeName, uploadedAt }) => (
        <ListRow
          leading={<MediaThumbnail file={file} size={64} />}
          title={learnerName}
          subtitle={typeName}
          onPress={() =>
            navigation.navigate('DocumentReview', { documentId: id, isFromQueue: true })
          }
        >
          <Text variant="caption">
            {t('documents.uploadedAgo', { timeAgo: formatTimeAgo(uploadedAt, now) })}
          </Text>
        </ListRow>
      )}
    />
  );
}
