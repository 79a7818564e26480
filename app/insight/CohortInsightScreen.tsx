import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RegisterExportButton } from '@/app/exports/RegisterExportButton';
import type { RouteProps } from '@/app/navigation/useAppNavigation';
import { CohortHeading } from '@/app/schedule/CohortHeading';
import { ListScreen } from '@/components/ListScreen';
import { StatRow } from '@/components/StatRow';
import { useFormatters } from '@/components/useFormatters';
import { combineLoadables, mapLoadable } from '@/contexts/data/loadables';
import { ConcernRow } from './ConcernRow';
import { useCohortInsight, type CohortInsight } from './useCohortInsight';
import { useLearnerConcerns } from './useLearnerConcerns';
import { WeeklyAttendanceCard } from './WeeklyAttendanceCard';

function InsightHeader({ insight }: { insight: CohortInsight }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { cohort, learnerCount, atRiskCount, weeks, attendance } = insight;
  return (
    <>
      <CohortHeading cohort={cohort} />
      <StatRow
        stats={[
          { label: t('insight.stats.learners'), value: learnerCount },
          {
            label: t('insight.stats.atRisk'),
            value: atRiskCount,
            color: atRiskCount > 0 ? 'error' : 'figure',
          },
          {
            label: t('attendance.title'),
            value: formatPercent(attendance.percent, 1),
            color: attendance.isAtRisk ? 'error' : 'figure',
          },
        ]}
      />
      <WeeklyAttendanceCard weeks={weeks} />
    </>
  );
}

export function CohortInsightScreen({ route }: RouteProps<'CohortInsight'>): ReactElement {
  const { t } = useTranslation();
  const insightQuery = useCohortInsight(route.params.cohortId);
  const concernsQuery = useLearnerConcerns(route.params.cohortId);
  const screenQuery = combineLoadables({ insight: insightQuery, concerns: concernsQuery });
  const insight = insightQuery.data;
  return (
    <ListScreen
      title={t('insight.title')}
      actions={insight && <RegisterExportButton cohort={insight.cohort} />}
      header={insight && <InsightHeader insight={insight} />}
      query={{ ...concernsQuery, ...mapLoadable(screenQuery, ({ concerns }) => concerns) }}
      errorTitle={t('insight.loadError')}
      empty={{
        icon: 'check-circle-outline',
        tone: 'success',
        title: t('insight.emptyTitle'),
        message: t('insight.emptyMessage'),
      }}
      getKey={({ summary }) => summary.id}
      getSectionTitle={() => t('insight.attentionSection')}
      renderRow={(concerns) => <ConcernRow concerns={concerns} />}
    />
  );
}
