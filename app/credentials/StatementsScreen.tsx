import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '@/app/admin/useDebouncedValue';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import type { EmptyStateProps } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { SearchField } from '@/components/SearchField';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { buildStatementSearchQuery } from '@/domain/credentials/queries';
import { ScanButton } from './ScanButton';
import { StatementRow } from './StatementRow';

export function StatementsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const statementsQuery = usePagedDocuments(
    buildStatementSearchQuery(useDebouncedValue(searchText)),
  );
  const empty: EmptyStateProps = searchText
    ? {
        icon: 'magnify',
        title: t('credentials.noMatchesTitle'),
        message: t('results.learners.noMatchesMessage'),
      }
    : {
        icon: 'certificate-outline',
        title: t('credentials.emptyTitle'),
        message: t('credentials.assessorEmptyMessage'),
        action: {
          label: t('credentials.chooseLearner'),
          onPress: () => navigation.navigate('AssessorLearners'),
        },
      };
  return (
    <ListScreen
      title={t('common.tabs.statements')}
      actions={<ScanButton />}
      header={
        <SearchField
          label={t('results.learners.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      query={statementsQuery}
      errorTitle={t('credentials.listError')}
      empty={empty}
      getKey={(statement) => statement.id}
      renderRow={(statement) => <StatementRow statement={statement} hasLearnerName />}
    />
  );
}
