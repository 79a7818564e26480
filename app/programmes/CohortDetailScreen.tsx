import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '@/app/admin/useDebouncedValue';
import { EnrolmentStatusChip } from '@/app/enrolments/EnrolmentStatusChip';
import { useAppNavigation, type RouteProps } from '@/app/navigation/useAppNavigation';
import { Avatar } from '@/components/Avatar';
import { FilterChips } from '@/components/FilterChips';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { RowGroup } from '@/components/RowGroup';
import { SearchField } from '@/components/SearchField';
import { SectionHeader } from '@/components/SectionHeader';
import { StatusChip } from '@/components/StatusChip';
import { useDocument } from '@/contexts/data/useDocument';
import { useDocumentCount } from '@/contexts/data/useDocuments';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { buildCohortEnrolmentsQuery } from '@/domain/enrolments/queries';
import {
  ENROLMENT_STATUSES,
  type Enrolment,
  type EnrolmentStatus,
} from '@/domain/enrolments/types';
import { AddLearnersButton } from './AddLearnersButton';
import { CohortMenu } from './CohortMenu';

function CohortLinks({ cohortId }: { cohortId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="calendar-month-outline" />}
        title={t('programmes.sessions')}
        subtitle={t('programmes.sessionsSubtitle')}
        onPress={() => navigation.navigate('CohortSessions', { cohortId })}
      />
      <ListRow
        leading={<IconTile icon="chart-box-outline" />}
        title={t('programmes.insight')}
        subtitle={t('programmes.insightSubtitle')}
        onPress={() => navigation.navigate('CohortInsight', { cohortId })}
      />
    </RowGroup>
  );
}

function CohortEnrolmentRow({ enrolment }: { enrolment: Enrolment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: enrolmentId, learnerName, workplace, status, mentorIds } = enrolment;
  const mentorChip = mentorIds.length === 0 && (
    <StatusChip tone="warning" icon="alert-outline" label={t('programmes.noMentor')} />
  );
  return (
    <ListRow
      leading={<Avatar name={learnerName} />}
      title={learnerName}
      subtitle={workplace}
      onPress={() => navigation.navigate('EnrolmentDetail', { enrolmentId })}
    >
      {status === 'active' ? mentorChip : <EnrolmentStatusChip status={status} />}
    </ListRow>
  );
}

export function CohortDetailScreen({ route }: RouteProps<'CohortDetail'>): ReactElement {
  const { t } = useTranslation();
  const { cohortId } = route.params;
  const [status, setStatus] = useState<EnrolmentStatus | null>(null);
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText);
  const cohort = useDocument('cohorts', cohortId).data;
  const programme = useDocument('programmes', cohort?.programmeId).data;
  const activeCount = useDocumentCount(
    buildCohortEnrolmentsQuery({ cohortId, status: 'active' }),
  ).data;
  const enrolmentsQuery = usePagedDocuments(
    buildCohortEnrolmentsQuery({ cohortId, status, searchText }),
  );
  const statusOptions = ENROLMENT_STATUSES.map((value) => ({
    value,
    label: t(`enrolments.statuses.${value}`),
  }));
  const isFiltered = !!status || !!searchText;
  const isCohortEmpty = !isFiltered && enrolmentsQuery.data?.length === 0;

  return (
    <ListScreen
      title={cohort?.name ?? t('programmes.cohort')}
      actions={cohort && <CohortMenu cohort={cohort} />}
      floatingButton={programme?.archived === false && <AddLearnersButton cohortId={cohortId} />}
      header={
        <>
          <CohortLinks cohortId={cohortId} />
          <SectionHeader
            title={t('common.tabs.apprentices')}
            detail={activeCount ? t('programmes.activeCount', { count: activeCount }) : undefined}
          />
          {!isCohortEmpty && (
            <>
              <SearchField
                label={t('programmes.searchLearners')}
                value={typedText}
                onChangeText={setTypedText}
              />
              <FilterChips
                options={[{ value: null, label: t('common.all') }, ...statusOptions]}
                value={status}
                onChange={setStatus}
              />
            </>
          )}
        </>
      }
      query={enrolmentsQuery}
      errorTitle={t('programmes.learnersLoadError')}
      empty={
        isFiltered
          ? {
              icon: 'account-search-outline',
              tone: 'neutral',
              title: t('people.noMatchesTitle'),
              message: t('people.noMatchesMessage'),
            }
          : {
              icon: 'account-group-outline',
              title: t('programmes.noLearnersTitle'),
              message: t('programmes.noLearnersMessage'),
            }
      }
      getKey={(enrolment) => enrolment.id}
      renderRow={(enrolment) => <CohortEnrolmentRow enrolment={enrolment} />}
    />
  );
}
