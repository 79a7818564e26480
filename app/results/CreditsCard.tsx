import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrolmentStatusChip } from '@/app/enrolments/EnrolmentStatusChip';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { spacing } from '@/config/theme';
import { calculateCreditsEarned } from '@/domain/results/credits';
import { CreditsBar } from './CreditsBar';
import type { LearnerResults } from './useLearnerResults';

export function CreditsCard({ results }: { results: LearnerResults }): ReactElement {
  const { t } = useTranslation();
  const { summary, programme } = results;
  const creditsEarned = calculateCreditsEarned(Object.values(summary.resultsByModuleId));
  return (
    <Card gap={spacing.small}>
      <Row justify="space-between" wrap>
        <Text variant="figure" color="figure">
          {creditsEarned}{' '}
          <Text variant="secondary">
            {t('results.ofRequired', { count: programme.creditsRequired })}
          </Text>
        </Text>
        <EnrolmentStatusChip status={summary.enrolmentStatus} />
      </Row>
      <CreditsBar earned={creditsEarned} required={programme.creditsRequired} hasCaption={false} />
    </Card>
  );
}
