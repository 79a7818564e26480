import { FlashList } from '@shopify/flash-list';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { CardSegment } from './CardSegment';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorBanner } from './ErrorBanner';
import { ListCell } from './ListCell';
import { buildListItems, type ListGrouping, type ListItem } from './listItems';
import type { Loadable, PagedLoadable } from './Loadable';
import { PullToRefresh } from './PullToRefresh';
import { QueryFallback } from './QueryFallback';
import { ScrollPaddingContext } from './ScrollPaddingContext';
import { SectionHeader } from './SectionHeader';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';
import { StaleDataBanner } from './StaleDataBanner';

export interface QueryListProps<Row> extends ListGrouping<Row> {
  query: Loadable<Row[]> | PagedLoadable<Row>;
  renderRow: (row: Row) => ReactNode;
  errorTitle: string;
  empty: EmptyStateProps;
  /** 'grouped' joins a section's rows in one card; with 'cards', renderRow returns its own card. */
  layout?: 'grouped' | 'cards';
  /** Scrolls with the list and stays mounted in every state. */
  header?: ReactNode;
  hasStaleBanner?: boolean;
}

export function QueryList<Row>({
  query,
  renderRow,
  errorTitle,
  empty,
  layout = 'grouped',
  header,
  hasStaleBanner = true,
  getKey,
  getSectionTitle,
  getSectionDetail,
}: QueryListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = use(ScrollPaddingContext);
  const pagedQuery = 'fetchNextPage' in query ? query : undefined;
  const items = buildListItems(query.data ?? [], { getKey, getSectionTitle, getSectionDetail });

  function loadNextPage(): void {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetchingNextPage) pagedQuery.fetchNextPage();
  }

  function renderFooter(): ReactElement | null {
    if (pagedQuery?.isFetchingNextPage) return <Skeleton rowCount={1} />;
    if (!pagedQuery?.hasNextPage) return null;
    return (
      <ErrorBanner
        title={t('common.states.loadMoreError')}
        error={query.error}
        onRetry={loadNextPage}
      />
    );
  }

  function renderItem({ item }: { item: ListItem<Row> }): ReactElement {
    if (item.type === 'header') {
      return (
        <View style={styles.item}>
          <SectionHeader title={item.title} detail={item.detail} />
        </View>
      );
    }
    if (layout === 'cards') return <View style={styles.item}>{renderRow(item.row)}</View>;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {renderRow(item.row)}
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // After a failure only Retry loads more, so an offline list does not request in a loop.
      onEndReached={query.error ? undefined : loadNextPage}
      onEndReachedThreshold={0.5}
      // FlashList otherwise scrolls a row that is added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh reload={query.refetch} />}
      contentContainerStyle={{
        paddingTop: spacing.small,
        paddingHorizontal: spacing.gutter,
        paddingBottom,
      }}
      ListHeaderComponent={
        <Stack>
          {hasStaleBanner && <StaleDataBanner query={query} />}
          {header}
          <View>
            {query.data === undefined && <QueryFallback query={query} errorTitle={errorTitle} />}
            {query.data?.length === 0 && <EmptyState {...empty} />}
          </View>
        </Stack>
      }
      ListFooterComponent={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.gap } });
