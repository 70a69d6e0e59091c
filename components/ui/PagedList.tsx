import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { hasUsableData, QueryFallback, RefreshFailureStrip, type QueryState } from './QueryView';
import { SkeletonList } from './SkeletonList';
import { useRefreshControl } from './useRefreshControl';

/** The result of `useInfiniteQuery`, or of `useQuery` for a list with one page. */
interface ListQueryState extends QueryState {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface PagedListProps<Item> {
  query: ListQueryState;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement | null;
  getItemKey: (item: Item) => string;
  /** Distinguishes rows of different layouts, such as headings, for view recycling. */
  getItemType?: (item: Item) => string;
  /** Shown only when the query has loaded and `items` is empty. */
  emptyView: ReactNode;
  header?: ReactNode;
  skeleton?: ReactNode;
  hasFloatingButton?: boolean;
  /** The list scrolls to the top when this changes. Pass the search text or filter. */
  scrollResetKey?: string;
}

export function PagedList<Item>({
  query,
  items,
  renderItem,
  getItemKey,
  getItemType,
  emptyView,
  header,
  skeleton = <SkeletonList />,
  hasFloatingButton = false,
  scrollResetKey,
}: PagedListProps<Item>): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const requestNextPage = useNextPageRequest(query);
  const hasData = hasUsableData(query);
  const paddingBottom = hasFloatingButton
    ? sizes.floatingButtonClearance
    : spacing.md + insets.bottom;
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <>
      <RefreshFailureStrip query={query} />
      <FlashList
        ref={listRef}
        data={hasData ? items : []}
        renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={header ? <View style={styles.item}>{header}</View> : null}
        ListEmptyComponent={
          <View style={styles.item}>
            {hasData ? emptyView : <QueryFallback query={query} skeleton={skeleton} />}
          </View>
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator accessibilityLabel="Loading more" color={colors.primaryText} />
          ) : null
        }
        onEndReached={requestNextPage}
        refreshControl={refreshControl}
        // The default keeps the first visible row in place, which hides rows inserted above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom }}
      />
    </>
  );
}

/** Defers `fetchNextPage` until a running refetch ends, because it would cancel that refetch. */
function useNextPageRequest({
  fetchStatus,
  hasNextPage,
  isFetchingNextPage,
  fetchNextPage,
}: ListQueryState): () => void {
  const isDeferred = useRef(false);

  const requestNextPage = useCallback(() => {
    isDeferred.current = fetchStatus !== 'idle' && !isFetchingNextPage;
    if (fetchStatus === 'idle' && hasNextPage) {
      fetchNextPage?.();
    }
  }, [fetchStatus, hasNextPage, isFetchingNextPage, fetchNextPage]);

  useEffect(() => {
    if (isDeferred.current) {
      requestNextPage();
    }
  }, [requestNextPage]);

  return requestNextPage;
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
});
