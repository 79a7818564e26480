import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { HeroCard } from '@/components/HeroCard';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { NextPageButton } from '@/components/NextPageButton';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StatRow } from '@/components/StatRow';
import { useFormatters } from '@/components/useFormatters';
import { combineLoadables } from '@/contexts/data/loadables';
import { useDocumentCount } from '@/contexts/data/useDocuments';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { useRequiredDocument } from '@/contexts/data/useRequiredDocument';
import { buildProgrammeModulesQuery } from '@/domain/authoring/queries';
import { buildProgrammeCohortsQuery } from '@/domain/programmes/queries';
import type { Programme } from '@/domain/programmes/types';
import { ProgrammeMenu } from './ProgrammeMenu';
import { useCohortNamePrompt } from './useCohortNamePrompt';

function ProgrammeSummary({ programme }: { programme: Programme }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <>
      {programme.archived && (
        <Banner tone="info" icon="archive-outline" message={t('programmes.archivedNotice')} />
      )}
      <HeroCard
        overline={t('programmes.qualification', { code: programme.qualificationCode })}
        title={programme.title}
        subtitle={t('programmes.level', { level: programme.nqfLevel })}
      />
      <StatRow
        stats={[
          { label: t('programmes.fields.credits'), value: formatNumber(programme.creditsRequired) },
          { label: t('programmes.fields.hours'), value: formatNumber(programme.wilHoursRequired) },
        ]}
      />
    </>
  );
}

export function ProgrammeDetailScreen({ route }: RouteProps<'ProgrammeDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { programmeId } = route.params;
  const promptForCohortName = useCohortNamePrompt(programmeId);
  const cohortsQuery = usePagedDocuments(buildProgrammeCohortsQuery(programmeId));
  const detailQuery = combineLoadables({
    programme: useRequiredDocument('programmes', programmeId),
    cohorts: cohortsQuery,
    moduleCount: useDocumentCount(buildProgrammeModulesQuery(programmeId)),
  });
  return (
    <Screen
      title={t('programmes.programme')}
      actions={detailQuery.data && <ProgrammeMenu programme={detailQuery.data.programme} />}
      onRefresh={detailQuery.refetch}
    >
      <QueryState query={detailQuery} errorTitle={t('programmes.programmeLoadError')}>
        {({ programme, cohorts, moduleCount }) => (
          <>
            <ProgrammeSummary programme={programme} />
            <RowGroup>
              <ListRow
                leading={<IconTile icon="book-open-outline" />}
                title={t('programmes.modules')}
                subtitle={
                  moduleCount === 0
                    ? t('programmes.noModules')
                    : t('programmes.moduleCount', { count: moduleCount })
                }
                onPress={() => navigation.navigate('ProgrammeModules', { programmeId })}
              />
            </RowGroup>
            <SectionHeader
              title={t('programmes.cohorts')}
              action={{
                label: t('programmes.addCohort'),
                icon: 'plus',
                onPress: () => promptForCohortName(),
              }}
            />
            <RowGroup>
              {cohorts.map((cohort) => (
                <ListRow
                  key={cohort.id}
                  leading={<IconTile icon="account-group-outline" tone="figure" />}
                  title={cohort.name}
                  subtitle={t('programmes.cohortSubtitle')}
                  onPress={() => navigation.navigate('CohortDetail', { cohortId: cohort.id })}
                />
              ))}
            </RowGroup>
            <NextPageButton paging={cohortsQuery} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
