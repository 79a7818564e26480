import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaGallery } from '@/app/media/MediaGallery';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { AnyFile } from '@/domain/media/types';
import type { Evidence } from '@/domain/portfolio/types';

interface EvidenceContentProps {
  evidence: Pick<Evidence, 'title' | 'task' | 'description'>;
  files: AnyFile[];
  byline?: string;
  galleryAccessory?: ReactNode;
}

/** What the learner captured and wrote. */
export function EvidenceContent({
  evidence,
  files,
  byline,
  galleryAccessory,
}: EvidenceContentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MediaGallery files={files} accessory={galleryAccessory} />
      <Stack gap={0}>
        <Text role="heading" variant="section">
          {evidence.title}
        </Text>
        {!!byline && <Text variant="secondary">{byline}</Text>}
        <Text variant="secondary">{t('portfolio.detail.task', { task: evidence.task })}</Text>
      </Stack>
      <Text selectable>{evidence.description}</Text>
    </>
  );
}
