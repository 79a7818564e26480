import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadStatus } from '@/app/media/UploadStatus';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { useSession } from '@/contexts/SessionContext';
import { canResubmit } from '@/domain/portfolio/resubmission';
import type { Evidence } from '@/domain/portfolio/types';
import { DecisionCard } from './DecisionCard';
import { EvidenceContent } from './EvidenceContent';
import { ResubmitButton } from './ResubmitButton';
import { SubmittedEvidence } from './SubmittedEvidence';
import { useUnsentEvidence } from './useUnsentEvidence';

export function EvidenceDetailScreen({ route }: RouteProps<'EvidenceDetail'>): ReactElement {
  const { t } = useTranslation();
  const { evidenceId } = route.params;
  const unsent = useUnsentEvidence().find(({ draft }) => draft.id === evidenceId);
  if (!unsent?.syncItem) {
    return <StoredEvidenceDetail key={evidenceId} evidenceId={evidenceId} />;
  }
  return (
    <Screen title={t('portfolio.detail.title')}>
      <EvidenceContent evidence={unsent.draft} files={unsent.draft.files} />
      <Card>
        <UploadStatus item={unsent.syncItem} />
        <Text>{t('portfolio.detail.queued')}</Text>
      </Card>
    </Screen>
  );
}

function StoredEvidenceDetail({ evidenceId }: { evidenceId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useSession().user;
  const evidenceQuery = useRequiredDocument('evidence', evidenceId, { isLive: true });

  function renderFooter(evidence: Evidence): ReactElement | null {
    if (role === 'assessor' && evidence.status === 'submitted') {
      return (
        <Button
          label={t('portfolio.review.title')}
          onPress={() => navigation.replace('EvidenceReview', { evidenceId, isSingleItem: true })}
        />
      );
    }
    return role === 'learner' && canResubmit(evidence) ? (
      <ResubmitButton evidence={evidence} />
    ) : null;
  }

  return (
    <Screen
      title={t('portfolio.detail.title')}
      footer={evidenceQuery.data && renderFooter(evidenceQuery.data)}
      onRefresh={evidenceQuery.refetch}
    >
      <QueryState query={evidenceQuery} errorTitle={t('portfolio.detail.loadError')}>
        {(evidence) => (
          <>
            {!evidence.isLatestVersion && (
              <Banner tone="info" message={t('portfolio.detail.superseded')} />
            )}
            {canResubmit(evidence) && <DecisionCard evidence={evidence} />}
            <SubmittedEvidence evidence={evidence} />
            {!canResubmit(evidence) && <DecisionCard evidence={evidence} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
