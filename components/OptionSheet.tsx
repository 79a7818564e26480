import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { normalizeSearchText } from '@/domain/common/search';

import { BottomSheet } from './BottomSheet';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import type { Paging } from './Loadable';
import { NextPageButton } from './NextPageButton';
import type { Option, OptionValue } from './Option';
import { SearchField } from './SearchField';
import { Touchable } from './Touchable';

const MAX_UNSEARCHABLE_OPTION_COUNT = 10;

interface OptionSheetProps<Value extends OptionValue> {
  title: string;
  options: readonly Option<Value>[];
  /** Given when options holds only the loaded pages of a query. */
  paging?: Paging;
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  paging,
  selectedValue,
  onSelect,
  onDismiss,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeSearchText(searchText);
  const matchingOptions = options.filter(({ label, description = '' }) =>
    normalizeSearchText(`${label} ${description}`).includes(searchTerm),
  );

  // A search covers every option, so it loads the remaining pages.
  useEffect(() => {
    if (searchTerm && paging?.hasNextPage && !paging.isFetchingNextPage && !paging.error) {
      paging.fetchNextPage();
    }
  }, [paging, searchTerm]);

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      {options.length > MAX_UNSEARCHABLE_OPTION_COUNT && (
        <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <ListRow
            titleColor="textSecondary"
            title={t(options.length === 0 ? 'common.states.noOptions' : 'common.states.noMatches')}
          />
        }
        ListFooterComponent={paging && <NextPageButton paging={paging} />}
        renderItem={({ item: option }) => (
          <Touchable
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={option.value === selectedValue}
            onPress={() => onSelect(option.value)}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              leading={option.icon && <IconTile icon={option.icon} />}
              action={option.value === selectedValue && <Icon name="check" color="primary" />}
            />
          </Touchable>
        )}
      />
    </BottomSheet>
  );
}
