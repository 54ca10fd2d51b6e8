import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { messageOf } from './message-of';
import { Notice } from './Notice';
import { usePullToRefresh } from './usePullToRefresh';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement | null;
  /** For lists that mix kinds of row, such as year headings among bookings. */
  kindOf?: (item: Item) => string;
  empty: EmptyStateProps;
  header?: ReactNode;
  footer?: ReactNode;
  loading?: boolean;
  error?: unknown;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  loadingMore?: boolean;
  /** The list goes back to its top when this changes: the text of a search field outside it, say. */
  topKey?: string;
}

const CLEAR_OF_ADD_BUTTON = 96;
const CONTENT = { paddingHorizontal: layout.gutter, paddingTop: 4, paddingBottom: CLEAR_OF_ADD_BUTTON };
// Left on, a search or a new first row would keep the old rows in view and hide the new ones above them.
const START_AT_TOP = { disabled: true };

const Gap = () => <View className="h-3" />;

export function List<Item>(props: Props<Item>) {
  const { items, keyOf, renderItem, kindOf, empty, header, footer, loading, error, onRefresh } = props;
  const refreshControl = usePullToRefresh(onRefresh);
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (props.topKey !== undefined) list.current?.scrollToTop();
  }, [props.topKey]);

  const whenEmpty = () => {
    if (loading) return <LoadingState />;
    return error ? <ErrorState error={error} onRetry={onRefresh} /> : <EmptyState {...empty} />;
  };

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={whenEmpty()}
      ListFooterComponent={
        <View className="gap-3 pt-3">
          {props.loadingMore && <LoadingState label="Loading more" />}
          {Boolean(error) && items.length > 0 && (
            <Notice
              kind="warning"
              title="This list may be incomplete"
              message={messageOf(error)}
              action={onRefresh && { label: 'Try again', onPress: onRefresh }}
            />
          )}
          {footer}
        </View>
      }
      refreshControl={refreshControl}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={START_AT_TOP}
      contentContainerStyle={CONTENT}
      keyboardShouldPersistTaps="handled"
    />
  );
}
