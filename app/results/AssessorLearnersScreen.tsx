import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '@/app/admin/useDebouncedValue';
import { EnrolmentStatusChip } from '@/app/enrolments/EnrolmentStatusChip';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import { Avatar } from '@/components/Avatar';
import { FilterChips } from '@/components/FilterChips';
import { ListRow } from '@/components/ListRow';
import { ListScreen } from '@/components/ListScreen';
import { SearchField } from '@/components/SearchField';
import { useDocumentsById } from '@/contexts/data/useDocumentsById';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import type { Enrolment, EnrolmentStatus } from '@/domain/enrolments/types';
import { buildEnrolmentSearchQuery } from '@/domain/results/queries';
import { CreditsBar } from './CreditsBar';

export function AssessorLearnersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<EnrolmentStatus | null>('active');
  const enrolmentsQuery = usePagedDocuments(
    buildEnrolmentSearchQuery(status, useDebouncedValue(searchText)),
  );
  const programmeIds = enrolmentsQuery.data?.map(({ programmeId }) => programmeId) ?? [];
  const programmes = useDocumentsById('programmes', programmeIds).data;

  function renderRow(enrolment: Enrolment): ReactElement {
    const programme = programmes?.find(({ id }) => id === enrolment.programmeId);
    return (
      <ListRow
        leading={<Avatar name={enrolment.learnerName} />}
        title={enrolment.learnerName}
        subtitle={enrolment.programmeTitle}
        hasChevron={false}
        onPress={() => navigation.navigate('LearnerResults', { enrolmentId: enrolment.id })}
      >
        {programme && (
          <CreditsBar earned={enrolment.creditsEarned} required={programme.creditsRequired} />
        )}
        {enrolment.status !== 'active' && <EnrolmentStatusChip status={enrolment.status} />}
      </ListRow>
    );
  }

  return (
    <ListScreen
      title={t('common.tabs.learners')}
      header={
        <>
          <SearchField
            label={t('results.learners.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <FilterChips<EnrolmentStatus | null>
            options={[
              { value: 'active', label: t('enrolments.statuses.active') },
              { value: null, label: t('common.all') },
            ]}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      query={enrolmentsQuery}
      errorTitle={t('results.learners.loadError')}
      empty={{
        icon: searchText ? 'magnify' : 'account-multiple-outline',
        title: t('results.learners.emptyTitle'),
        message: t(
          searchText ? 'results.learners.noMatchesMessage' : 'results.learners.emptyMessage',
        ),
      }}
      getKey={(enrolment) => enrolment.id}
      renderRow={renderRow}
    />
  );
}
