import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDirection } from '../../hooks/useDirection';
import { spacing } from '../../themes';
import { Button } from './Button';
import { EnterView } from './EnterView';
import { ItemCountContext, ListCell } from './ListCell';
import { ScrollToTopOnTabPress } from './ScrollToTopOnTabPress';
import { Spinner } from './Spinner';
import { useBottomClearance } from './useBottomClearance';
import { usePullToRefresh } from './usePullToRefresh';

/** The part of a `useQuery` or `useInfiniteQuery` result that drives refreshing and paging. */
interface ListQuery {
  refetch: () => Promise<unknown>;
  fetchNextPage?: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
}

type ForwardedProps = 'getItemType' | 'extraData' | 'onViewableItemsChanged' | 'viewabilityConfig' | 'testID';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, ForwardedProps> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item) => string;
  query?: ListQuery;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  gap?: number;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

// FlashList anchors the first visible row by default, which would hide a row added at the top.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized single-column list for `<Screen layout="list">`. */
export function PagedList<Item>({
  items,
  renderItem,
  getKey,
  query,
  header,
  footer,
  empty,
  gap = spacing.md,
  listRef: forwardedListRef,
  ...listProps
}: PagedListProps<Item>) {
  const { t } = useTranslation('ui');
  const rowStyle = [styles.margins, { direction: useDirection(), paddingBottom: gap }];
  const paddingBottom = useBottomClearance();
  const refreshControl = usePullToRefresh(query?.refetch);
  const ownListRef = useRef<FlashListRef<Item>>(null);
  const listRef = forwardedListRef ?? ownListRef;
  const itemCountRef = useRef(items.length);
  useLayoutEffect(() => {
    itemCountRef.current = items.length;
  }, [items.length]);

  function loadNextPage() {
    if (query?.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  // FlashList positions its cells for left-to-right only, so each cell sets the direction again.
  return (
    <View style={[styles.frame, { direction: 'ltr' }]}>
      <ScrollToTopOnTabPress scrollRef={listRef} />
      <ItemCountContext value={itemCountRef}>
        <FlashList
          {...listProps}
          ref={listRef}
          data={items}
          CellRendererComponent={ListCell}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <EnterView index={index} style={rowStyle}>
              {renderItem(item, index)}
            </EnterView>
          )}
          ListHeaderComponent={header && <View style={[rowStyle, { gap }]}>{header}</View>}
          ListEmptyComponent={empty && <View style={[rowStyle, !footer && styles.grow]}>{empty}</View>}
          ListFooterComponent={
            <View style={[rowStyle, { gap, paddingBottom }]}>
              {query?.isFetchingNextPage && <Spinner />}
              {query?.isFetchNextPageError && !query.isFetchingNextPage && (
                <Button variant="secondary" size="small" label={t('loadMore')} onPress={loadNextPage} />
              )}
              {footer}
            </View>
          }
          contentContainerStyle={items.length === 0 ? styles.grow : undefined}
          refreshControl={refreshControl}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      </ItemCountContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -spacing.screen },
  grow: { flexGrow: 1 },
  margins: { paddingHorizontal: spacing.screen },
});
