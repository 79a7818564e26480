import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDebouncedValue } from '@/app/admin/useDebouncedValue';
import { BottomSheet } from '@/components/BottomSheet';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { SearchField } from '@/components/SearchField';
import { usePagedDocuments } from '@/contexts/data/usePagedDocuments';
import { buildPeopleQuery } from '@/domain/people/queries';
import type { Role, User } from '@/domain/people/types';
import { PersonRow } from './PersonRow';

interface PersonPickerSheetProps {
  title: string;
  /** Without it, the sheet lists every user, deactivated ones included. */
  personRole?: Role;
  excludedIds?: string[];
  onSelect: (user: User) => void;
  /** Also called after a selection. */
  onDismiss: () => void;
}

/** Searches on the server, since a provider may have thousands of users. */
export function PersonPickerSheet({
  title,
  personRole,
  excludedIds = [],
  onSelect,
  onDismiss,
}: PersonPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText);
  const peopleQuery = usePagedDocuments(
    buildPeopleQuery({ role: personRole, active: personRole ? true : undefined, searchText }),
  );
  const canLoadMore = peopleQuery.hasNextPage && !peopleQuery.isFetchingNextPage;

  function selectUser(user: User): void {
    onDismiss();
    onSelect(user);
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <SearchField label={t('people.search')} value={typedText} onChangeText={setTypedText} />
      <QueryState query={peopleQuery} errorTitle={t('people.loadError')} skeletonRowCount={2}>
        {(users) => (
          <FlatList
            data={users.filter((user) => !excludedIds.includes(user.id))}
            keyboardShouldPersistTaps="handled"
            onEndReached={canLoadMore ? peopleQuery.fetchNextPage : undefined}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <ListRow
                titleColor="textSecondary"
                title={t(searchText ? 'common.states.noMatches' : 'people.nobodyToChoose')}
              />
            }
            renderItem={({ item: user }) => (
              <PersonRow user={user} onPress={() => selectUser(user)} />
            )}
          />
        )}
      </QueryState>
    </BottomSheet>
  );
}
