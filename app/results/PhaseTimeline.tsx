import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MODULE_KIND_ICONS } from '@/app/learning/moduleIcons';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormatters } from '@/components/useFormatters';
import { listValidStatements } from '@/domain/credentials/statementContent';
import { getStatementPhaseStatus, listModulePhases } from '@/domain/results/phases';
import { CreditsBar } from './CreditsBar';
import { TimelineStep } from './TimelineStep';
import type { LearnerResults } from './useLearnerResults';

export function PhaseTimeline({ results }: { results: LearnerResults }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimestampDate } = useFormatters();
  const { summary, statements } = results;
  const [latestStatement = null] = listValidStatements(statements, summary.enrolmentId);
  const statementStatus = getStatementPhaseStatus(latestStatement);
  return (
    <Card gap={0}>
      <TimelineStep
        icon="flag-outline"
        title={t('results.journey.enrolled')}
        status="complete"
        statusLabel={t('results.journey.statuses.complete')}
      >
        <Text variant="secondary">{formatDate(summary.startDate)}</Text>
      </TimelineStep>
      {listModulePhases(results).map(({ kind, status, creditsEarned, creditsRequired }) => (
        <TimelineStep
          key={kind}
          icon={MODULE_KIND_ICONS[kind]}
          title={t(`common.moduleKinds.${kind}`)}
          status={status}
          statusLabel={t(`results.journey.statuses.${status}`)}
        >
          <CreditsBar earned={creditsEarned} required={creditsRequired} />
        </TimelineStep>
      ))}
      <TimelineStep
        icon="certificate-outline"
        title={t('credentials.statement')}
        status={statementStatus}
        statusLabel={t(`results.journey.statementStatuses.${statementStatus}`)}
        isLast
      >
        <Text variant="secondary">
          {latestStatement
            ? t('results.journey.statementIssued', {
                date: formatTimestampDate(latestStatement.issuedAt),
              })
            : t('results.journey.statementPending')}
        </Text>
      </TimelineStep>
    </Card>
  );
}
