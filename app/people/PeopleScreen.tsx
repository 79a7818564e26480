import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '@/app/admin/useDebouncedValue';
import { useAppNavigation } from '@/app/navigation/useAppNavigation';
import type { EmptyStateProps } from '@/components/EmptyState';
import { FilterChips } from '@/components/FilterChips';
import { FloatingButton } from '@/components/FloatingButton';
import { ListScreen } from '@/components/ListScreen';
import { SearchField } from '@/components/SearchField';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { buildPeopleQuery, type PeopleFilter } from '@/domain/people/queries';
import { ROLES } from '@/domain/people/types';
import { PersonRow } from './PersonRow';

const FILTERS = ['all', ...ROLES, 'deactivated'] as const;
type FilterName = (typeof FILTERS)[number];

function getPeopleFilter(filterName: FilterName): PeopleFilter {
  if (filterName === 'all') {
    return {};
  }
  return filterName === 'deactivated' ? { active: false } : { role: filterName };
}

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filterName, setFilterName] = useState<FilterName>('all');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText);
  const filter = getPeopleFilter(filterName);
  const peopleQuery = usePagedDocuments(buildPeopleQuery({ ...filter, searchText }));
  const emptyState: EmptyStateProps = searchText
    ? {
        icon: 'account-search-outline',
        tone: 'neutral',
        title: t('people.noMatchesTitle'),
        message: t('people.noMatchesMessage'),
      }
    : {
        icon: 'account-multiple-outline',
        title: t('people.emptyTitle'),
        message: t(filter.role ? 'people.emptyMessage' : 'people.noneDeactivated'),
      };

  return (
    <ListScreen
      title={t('common.tabs.people')}
      floatingButton={
        <FloatingButton
          icon="account-plus-outline"
          label={t('people.invite')}
          onPress={() => navigation.navigate('InvitePerson', { role: filter.role })}
        />
      }
      header={
        <>
          <SearchField label={t('people.search')} value={typedText} onChangeText={setTypedText} />
          <FilterChips
            options={FILTERS.map((value) => ({ value, label: t(`people.filters.${value}`) }))}
            value={filterName}
            onChange={setFilterName}
          />
        </>
      }
      query={peopleQuery}
      errorTitle={t('people.loadError')}
      empty={emptyState}
      getKey={(user) => user.id}
      renderRow={(user) => (
        <PersonRow
          user={user}
          onPress={() => navigation.navigate('PersonDetail', { userId: user.id })}
        />
      )}
    />
  );
}
