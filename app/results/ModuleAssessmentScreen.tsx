import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { EvidenceCard } from '@/app/portfolio/EvidenceCard';
import { Button } from '@/components/Button';
import { ListScreen } from '@/components/ListScreen';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useSession } from '@/contexts/SessionContext';
import { buildModuleEvidenceQuery } from '@/domain/portfolio/queries';
import type { ProgressSummary } from '@/domain/progress/types';
import { getNextAttemptNumber } from '@/domain/results/moduleResults';
import type { ModuleStanding } from '@/domain/results/moduleStandings';
import { AttemptList } from './AttemptList';
import { ModuleStandingHeader } from './ModuleStandingHeader';
import { useModuleStanding } from './useLearnerResults';

interface ModuleAssessmentProps {
  summary: ProgressSummary;
  standing: ModuleStanding;
}

function ModuleAssessment({ summary, standing }: ModuleAssessmentProps): ReactElement {
  const { enrolmentId, enrolmentStatus, learnerId, learnerName } = summary;
  const { module, result } = standing;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canRecordResult = useSession().user.role === 'assessor' && enrolmentStatus !== 'withdrawn';
  const evidenceQuery = usePagedDocuments(buildModuleEvidenceQuery(summary, module.id));

  function openResultForm(): void {
    const attemptNumber = getNextAttemptNumber(result);
    navigation.navigate('ResultForm', { enrolmentId, moduleId: module.id, attemptNumber });
  }

  return (
    <ListScreen
      title={t('results.moduleResult')}
      footer={
        canRecordResult && (
          <Button
            label={t(result ? 'results.recordAnother' : 'results.record')}
            onPress={openResultForm}
          />
        )
      }
      header={
        <>
          <ModuleStandingHeader learnerName={learnerName} standing={standing} />
          {result && (
            <AttemptList learnerModule={{ learnerId, enrolmentId, moduleId: module.id }} />
          )}
          <SectionHeader title={t('results.module.evidence')} />
        </>
      }
      layout="cards"
      query={evidenceQuery}
      errorTitle={t('results.module.evidenceError')}
      empty={{
        icon: 'camera-outline',
        tone: 'neutral',
        title: t('results.module.noEvidenceTitle'),
        message: t('results.module.noEvidenceMessage'),
      }}
      getKey={(evidence) => evidence.id}
      renderRow={(evidence) => <EvidenceCard evidence={evidence} />}
    />
  );
}

export function ModuleAssessmentScreen({ route }: RouteProps<'ModuleAssessment'>): ReactElement {
  const { t } = useTranslation();
  const standingQuery = useModuleStanding(route.params.enrolmentId, route.params.moduleId);
  return standingQuery.data ? (
    <ModuleAssessment {...standingQuery.data} />
  ) : (
    <Screen title={t('results.moduleResult')}>
      <QueryFallback query={standingQuery} errorTitle={t('results.loadError')} />
    </Screen>
  );
}
