import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaGallery } from '@/app/media/MediaGallery';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { useNow } from '@/contexts/useNow';
import type { LearnerDocument } from '@/domain/documents/types';

export function ReviewSubject({ document }: { document: LearnerDocument }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const now = useNow();
  const { file, typeName, learnerName, uploadedAt } = document;
  return (
    <>
      <MediaGallery files={[file]} />
      <Stack gap={0}>
        <Text role="heading" variant="section">
          {typeName}
        </Text>
        <Text variant="secondary">
          {t('documents.review.byline', { learnerName, timeAgo: formatTimeAgo(uploadedAt, now) })}
        </Text>
      </Stack>
    </>
  );
}
