import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import type { Evidence } from '@/domain/portfolio/types';
import { EvidenceStatusChip } from './EvidenceStatusChip';

export function DecisionCard({ evidence }: { evidence: Evidence }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  const { status, comment, assessorName, assessorRegistrationNumber, assessedAt } = evidence;
  return (
    <Card>
      <EvidenceStatusChip status={status} />
      {status === 'submitted' && <Text>{t('portfolio.detail.awaitingReview')}</Text>}
      {comment && <Text selectable>{comment}</Text>}
      {assessorName && assessedAt && (
        <ListRow
          isFlush
          leading={<Avatar name={assessorName} />}
          title={assessorName}
          subtitle={[
            t('common.roles.assessor'),
            assessorRegistrationNumber,
            formatTimestampDate(assessedAt),
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
      <Divider />
      <Text variant="caption">
        {t('portfolio.detail.declaration', {
          learnerName: evidence.learnerName,
          date: formatTimestampDate(evidence.submittedAt),
        })}
      </Text>
    </Card>
  );
}
