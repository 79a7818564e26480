import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { useFormatters } from '@/components/useFormatters';
import type { ChainBreak } from '@/domain/audit/types';
import type { VerificationProgress } from '@/domain/audit/verifyChain';
import { describeChainBreak } from './describeEvent';
import type { IntegrityCheck } from './useIntegrityCheck';

function ProgressCard({ progress }: { progress: VerificationProgress | null }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const subtitle = progress
    ? t('audit.check.progress', {
        verified: formatNumber(progress.verifiedCount),
        total: formatNumber(progress.totalCount),
      })
    : t('audit.check.starting');
  return (
    <Card>
      <ListRow
        isFlush
        leading={<IconTile icon="shield-search" />}
        title={t('audit.check.running')}
        subtitle={subtitle}
      />
      <ProgressBar
        label={t('audit.check.running')}
        percent={progress ? (100 * progress.verifiedCount) / progress.totalCount : 0}
      />
    </Card>
  );
}

function ChainBreakResult({ chainBreak }: { chainBreak: ChainBreak }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { kind, eventId } = chainBreak;
  const label = t(kind === 'missing' ? 'audit.check.openNearestEvent' : 'audit.check.openEvent');
  const action = eventId
    ? { label, onPress: () => navigation.navigate('AuditEvent', { eventId, chainBreak }) }
    : undefined;
  return (
    <>
      <EmptyState
        icon="shield-alert-outline"
        tone="error"
        action={action}
        {...describeChainBreak(t, chainBreak)}
      />
      <Banner
        tone="info"
        title={t('audit.check.nextStepTitle')}
        message={t('audit.check.nextStepMessage')}
      />
    </>
  );
}

/** Shows a check that has started: its progress, its result, or its failure with Retry. */
export function IntegrityCheckStatus({ check }: { check: IntegrityCheck }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { checkpoint, error, progress, result } = check;
  if (error) {
    return (
      <ErrorState
        title={t('audit.check.error')}
        error={error}
        onRetry={() => check.start(checkpoint)}
      />
    );
  }
  if (!result) {
    return <ProgressCard progress={progress} />;
  }
  if (result.status === 'broken') {
    return <ChainBreakResult chainBreak={result.chainBreak} />;
  }
  const count = result.verifiedCount;
  return (
    <EmptyState
      icon="shield-check-outline"
      tone="success"
      title={t('audit.check.verified', { count, total: formatNumber(count) })}
      message={t(checkpoint ? 'audit.checkpoint.matchMessage' : 'audit.check.intactMessage')}
    />
  );
}
