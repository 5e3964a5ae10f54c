import type { Page } from '@porchplate/contract';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { listUniqueItems } from '../api/pages';
import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { SCREEN_MARGIN, SPACING, useColors } from '../theme';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { ScreenBody } from './Screen';
import { RowListSkeleton } from './Skeleton';

/** The part of an RTK Query infinite query result that a list needs. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  refetch(): unknown;
  fetchNextPage(): unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: ListRenderItem<Item>;
  getKey(item: Item): string;
  empty: ReactElement;
  skeleton?: ReactElement;
  header?: ReactElement;
  /** Space under the last row, for a bar that floats over the list. */
  bottomSpace?: number;
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

function ListFooter({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} style={styles.footer} />;
  }
  if (query.error && query.hasNextPage) {
    return (
      <Button
        label={t('common.loadMore')}
        variant="plain"
        onPress={query.fetchNextPage}
        requiresConnection
        style={styles.footer}
      />
    );
  }
  return null;
}

/** A list of cards with its loading, error and empty states, pull to refresh and paging. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  empty,
  skeleton = <RowListSkeleton />,
  header,
  bottomSpace = 0,
}: PagedListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset() + SPACING.lg + bottomSpace;
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlashListRef<Item>>(null);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages && listUniqueItems(pages, getKey), [pages, getKey]);

  useScrollToTop(listRef);

  function loadNextPage(): void {
    // After a failure the footer offers the retry, which each render of the list would otherwise repeat.
    if (query.hasNextPage && !query.isFetching && !query.error) {
      query.fetchNextPage();
    }
  }

  if (!items) {
    return (
      <ScreenBody>
        {header}
        {query.error && !query.isFetching ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton}
      </ScreenBody>
    );
  }
  if (items.length === 0) {
    return (
      <ScreenBody onRefresh={query.refetch} contentStyle={{ paddingBottom }}>
        {header}
        {empty}
      </ScreenBody>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getKey}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={<ListFooter query={query} />}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default would keep a new first row out of view, above the previous one.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
  header: { marginBottom: SPACING.md },
  footer: { marginTop: SPACING.md },
});
