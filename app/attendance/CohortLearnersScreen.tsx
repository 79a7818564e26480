import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '@/app/admin/useDebouncedValue';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { EmptyState } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { HeroCard } from '@/components/HeroCard';
import { ListScreen } from '@/components/ListScreen';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { buildCohortLearnersQuery } from '@/domain/attendance/queries';
import type { Cohort } from '@/domain/programmes/types';
import { LearnerAttendanceRow } from './LearnerAttendanceRow';
import { useOwnCohorts } from './useOwnCohorts';

interface CohortLearnerListProps {
  cohort: Cohort;
  cohorts: Cohort[];
  onCohortChange: (cohortId: string) => void;
}

function CohortLearnerList({
  cohort,
  cohorts,
  onCohortChange,
}: CohortLearnerListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const debouncedSearchText = useDebouncedValue(searchText);
  const summariesQuery = usePagedDocuments(
    buildCohortLearnersQuery(cohort.id, debouncedSearchText),
  );
  return (
    <ListScreen
      title={t('attendance.learners.title')}
      header={
        <>
          {cohorts.length > 1 && (
            <FilterChips
              options={cohorts.map(({ id, name }) => ({ value: id, label: name }))}
              value={cohort.id}
              onChange={onCohortChange}
            />
          )}
          <HeroCard
            overline={t('insight.title')}
            title={cohort.name}
            subtitle={cohort.programmeTitle}
            onPress={() => navigation.navigate('CohortInsight', { cohortId: cohort.id })}
          />
          <SearchField
            label={t('attendance.learners.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
      query={summariesQuery}
      errorTitle={t('attendance.learners.loadError')}
      empty={
        debouncedSearchText.trim()
          ? {
              icon: 'magnify',
              title: t('attendance.learners.noMatchesTitle'),
              message: t('attendance.learners.noMatchesMessage'),
            }
          : {
              icon: 'account-multiple-outline',
              title: t('attendance.learners.emptyTitle'),
              message: t('attendance.learners.emptyMessage'),
            }
      }
      getKey={(summary) => summary.id}
      getSectionTitle={(summary) =>
        t(summary.isAtRisk ? 'attendance.atRisk' : 'attendance.onTrack')
      }
      renderRow={(summary) => <LearnerAttendanceRow summary={summary} />}
    />
  );
}

export function CohortLearnersScreen(): ReactElement {
  const { t } = useTranslation();
  const cohortsQuery = useOwnCohorts();
  const [selectedCohortId, setSelectedCohortId] = useState<string>();
  const cohorts = cohortsQuery.data ?? [];
  const cohort = cohorts.find(({ id }) => id === selectedCohortId) ?? cohorts[0];
  if (cohort) {
    return (
      <CohortLearnerList cohort={cohort} cohorts={cohorts} onCohortChange={setSelectedCohortId} />
    );
  }
  return (
    <Screen title={t('attendance.learners.title')}>
      <QueryState query={cohortsQuery} errorTitle={t('attendance.learners.loadError')}>
        {() => (
          <EmptyState
            icon="account-multiple-outline"
            title={t('attendance.learners.noCohortsTitle')}
            message={t('attendance.learners.noCohortsMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
