import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';

import { SPACING } from '@/constants/layout';

import { useBottomClearance } from './Screen';
import { SCROLL_KEYBOARD_PROPS } from './ScrollContent';

type VirtualListProps<Item> = {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Only items of the same type recycle each other's views. */
  getType?(item: Item): string;
  renderItem(item: Item): ReactElement;
  header: ReactElement;
  emptyState: ReactElement;
  /** The list scrolls to the top whenever this value changes. */
  scrollResetKey: string;
  onEndReached?(): void;
  testID: string;
};

/** The virtualized body of a tab's `Screen`. */
export function VirtualList<Item>({
  items,
  getKey,
  getType,
  renderItem,
  header,
  emptyState,
  scrollResetKey,
  ...listProps
}: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useBottomClearance();
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      getItemType={getType}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      // On by default. It would keep a new first item hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={3}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      {...SCROLL_KEYBOARD_PROPS}
      {...listProps}
    />
  );
}
