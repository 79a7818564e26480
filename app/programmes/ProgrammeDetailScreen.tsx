import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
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
import { useDocument } from '@/contexts/data/useDocument';
import { useDocumentCount } from '@/contexts/data/useDocuments';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { buildProgrammeModulesQuery } from '@/domain/authoring/queries';
import { buildProgrammeCohortsQuery } from '@/domain/programmes/queries';
import type { Cohort, Programme } from '@/domain/programmes/types';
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

interface ProgrammeDetailsProps {
  programme: Programme;
  cohorts: Cohort[];
  moduleCount: number;
}

function ProgrammeDetails({
  programme,
  cohorts,
  moduleCount,
}: ProgrammeDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const programmeId = programme.id;
  const promptForCohortName = useCohortNamePrompt(programmeId);
  return (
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
    </>
  );
}

export function ProgrammeDetailScreen({ route }: RouteProps<'ProgrammeDetail'>): ReactElement {
  const { t } = useTranslation();
  const { programmeId } = route.params;
  const cohortsQuery = usePagedDocuments(buildProgrammeCohortsQuery(programmeId));
  const detailQuery = combineLoadables({
    programme: useDocument('programmes', programmeId),
    cohorts: cohortsQuery,
    moduleCount: useDocumentCount(buildProgrammeModulesQuery(programmeId)),
  });
  const programme = detailQuery.data?.programme;
  return (
    <Screen
      title={t('programmes.programme')}
      actions={programme && <ProgrammeMenu programme={programme} />}
      onRefresh={detailQuery.refetch}
    >
      <QueryState query={detailQuery} errorTitle={t('programmes.programmeLoadError')}>
        {({ cohorts, moduleCount }) =>
          programme ? (
            <ProgrammeDetails programme={programme} cohorts={cohorts} moduleCount={moduleCount} />
          ) : (
            <EmptyState
              icon="trash-can-outline"
              tone="neutral"
              title={t('programmes.deletedTitle')}
              message={t('programmes.deletedMessage')}
            />
          )
        }
      </QueryState>
      <NextPageButton paging={cohortsQuery} />
    </Screen>
  );
}
