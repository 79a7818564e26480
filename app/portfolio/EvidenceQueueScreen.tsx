import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationBell } from '@/app/notifications/NotificationBell';
import { ListScreen } from '@/components/ListScreen';
import { Row } from '@/components/Row';
import { StatusChip } from '@/components/StatusChip';
import { useFormatters } from '@/components/useFormatters';
import { Text } from '@/components/Text';
import { spacing } from '@/config/theme';
import { useNow } from '@/contexts/useNow';
import { EvidenceCardFrame } from './EvidenceCardFrame';
import { useEvidenceQueue } from './useEvidenceQueue';
import { useOpenEvidence } from './useOpenEvidence';

export function EvidenceQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const now = useNow();
  const { queueQuery, totalCount } = useEvidenceQueue();
  const openReview = useOpenEvidence('EvidenceReview');
  return (
    <ListScreen
      title={t('portfolio.queue.title')}
      actions={<NotificationBell />}
      layout="cards"
      query={queueQuery}
      errorTitle={t('portfolio.queue.loadError')}
      empty={{
        icon: 'check-all',
        tone: 'success',
        title: t('portfolio.queue.emptyTitle'),
        message: t('portfolio.queue.emptyMessage'),
      }}
      getKey={(evidence) => evidence.id}
      getSectionTitle={() => t('portfolio.queue.oldestFirst')}
      getSectionDetail={() =>
        totalCount ? t('portfolio.queue.waiting', { totalCount }) : undefined
      }
      renderRow={(evidence) => (
        <EvidenceCardFrame
          title={evidence.title}
          subtitle={`${evidence.learnerName} · ${evidence.moduleCode}`}
          files={evidence.media}
          onPress={() => openReview(evidence)}
        >
          <Row wrap gap={spacing.small}>
            <Text variant="caption">{formatTimeAgo(evidence.submittedAt, now)}</Text>
            {evidence.version > 1 && (
              <StatusChip
                tone="figure"
                label={t('portfolio.history.version', { version: evidence.version })}
              />
            )}
          </Row>
        </EvidenceCardFrame>
      )}
    />
  );
}
