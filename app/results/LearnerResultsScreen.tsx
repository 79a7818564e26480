import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatementRow } from '@/app/credentials/StatementRow';
import { PortfolioExportButton } from '@/app/exports/PortfolioExportButton';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { ListScreen } from '@/components/ListScreen';
import { RowGroup } from '@/components/RowGroup';
import { mapLoadable } from '@/contexts/data/loadables';
import { useSession } from '@/contexts/SessionContext';
import {
  countAttempts,
  hasOutdatedResults,
  listValidStatements,
} from '@/domain/credentials/statementContent';
import { countCompetentModules } from '@/domain/results/moduleStandings';
import { CreditsCard } from './CreditsCard';
import { ModuleStandingRow } from './ModuleStandingRow';
import { useLearnerResults, type LearnerResults } from './useLearnerResults';

function StaffHeader({ results }: { results: LearnerResults }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { summary, programme, statements } = results;
  const validStatements = listValidStatements(statements, summary.enrolmentId);
  const outdated = validStatements.find((statement) => hasOutdatedResults(statement, summary));
  return (
    <>
      <HeroCard
        overline={summary.cohortName}
        title={summary.learnerName}
        subtitle={`${programme.title} · ${t('results.nqfLevel', { level: programme.nqfLevel })}`}
      />
      <CreditsCard results={results} />
      {outdated && (
        <Banner
          tone="warning"
          message={t('results.outdatedStatement')}
          action={{
            label: t('common.open'),
            onPress: () => navigation.navigate('StatementDetail', { statementId: outdated.id }),
          }}
        />
      )}
      <RowGroup>
        {validStatements.map((statement) => (
          <StatementRow key={statement.id} statement={statement} />
        ))}
      </RowGroup>
    </>
  );
}

export function LearnerResultsScreen({ route }: RouteProps<'LearnerResults'>): ReactElement {
  const { enrolmentId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useSession().user;
  const resultsQuery = useLearnerResults(enrolmentId);
  const results = resultsQuery.data;
  const canIssueStatement = role === 'assessor' && results && countAttempts(results.summary) > 0;
  const Header = role === 'learner' ? CreditsCard : StaffHeader;
  return (
    <ListScreen
      title={t('results.title')}
      actions={
        results && role !== 'learner' && <PortfolioExportButton enrolment={results.summary} />
      }
      header={results && <Header results={results} />}
      footer={
        canIssueStatement && (
          <Button
            icon="certificate-outline"
            label={t('credentials.preview.title')}
            onPress={() => navigation.navigate('StatementPreview', { enrolmentId })}
          />
        )
      }
      query={mapLoadable(resultsQuery, ({ standings }) => standings)}
      errorTitle={t('results.loadError')}
      empty={{
        icon: 'school-outline',
        title: t('results.noModulesTitle'),
        message: t('results.noModulesMessage'),
      }}
      getKey={({ module }) => module.id}
      getSectionTitle={({ module }) => t(`common.moduleKinds.${module.kind}`)}
      getSectionDetail={(standings) =>
        t('results.competentModules', {
          competentCount: countCompetentModules(standings),
          total: standings.length,
        })
      }
      renderRow={(standing) => (
        <ModuleStandingRow
          standing={standing}
          onPress={() =>
            navigation.navigate('ModuleAssessment', { enrolmentId, moduleId: standing.module.id })
          }
        />
      )}
    />
  );
}
