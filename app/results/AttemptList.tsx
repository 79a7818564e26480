import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { spacing } from '@/config/theme';
import { useDocuments } from '@/contexts/data/useDocuments';
import { buildAttemptsQuery, type LearnerModule } from '@/domain/results/queries';
import type { ModuleResult } from '@/domain/results/types';
import { OutcomeChip } from './OutcomeChip';

function AttemptCard({ attempt }: { attempt: ModuleResult }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestampDate } = useFormatters();
  const { attemptNumber, outcome, comment, assessorName, recordedAt } = attempt;
  return (
    <Card gap={spacing.small}>
      <Row justify="space-between" wrap>
        <Text variant="bodyStrong">{t('results.attempt', { attemptNumber })}</Text>
        <OutcomeChip outcome={outcome} />
      </Row>
      {comment !== '' && <Text>{comment}</Text>}
      <Text variant="secondary">{`${assessorName} · ${formatTimestampDate(recordedAt)}`}</Text>
    </Card>
  );
}

/** Every attempt at one module, the latest first. */
export function AttemptList({ learnerModule }: { learnerModule: LearnerModule }): ReactElement {
  const { t } = useTranslation();
  const attemptsQuery = useDocuments(buildAttemptsQuery(learnerModule), { isLive: true });
  return (
    <QueryState
      query={attemptsQuery}
      errorTitle={t('results.loadError')}
      skeletonRowCount={1}
      hasStaleBanner={false}
    >
      {(attempts) => attempts.map((attempt) => <AttemptCard key={attempt.id} attempt={attempt} />)}
    </QueryState>
  );
}
