import { useScrollToTop } from 'expo-router';
import { useDeferredValue, useEffect, useRef } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { SPACING } from '@/constants/layout';

import { useBottomClearance } from './Screen';
import { SCROLL_KEYBOARD_PROPS } from './ScrollContent';

const FIRST_SCREEN_ITEM_COUNT = 7;

type VirtualListProps<Item> = Omit<FlatListProps<Item>, 'data'> & {
  data: readonly Item[];
  /** The list scrolls to the top whenever this value changes. */
  scrollResetKey: string;
};

/** The virtualized body of a tab's `Screen`. */
export function VirtualList<Item>({ data, scrollResetKey, ...listProps }: VirtualListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  const paddingBottom = useBottomClearance();
  useScrollToTop(listRef);
  // FlatList would replace its whole window of rows in one render. Giving it one screen of the new
  // results first makes it add the rest in batches.
  const isResetting = useDeferredValue(scrollResetKey) !== scrollResetKey;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      data={isResetting ? data.slice(0, FIRST_SCREEN_ITEM_COUNT) : data}
      initialNumToRender={FIRST_SCREEN_ITEM_COUNT}
      // Small batches keep input responsive while the rows below the fold render.
      maxToRenderPerBatch={3}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      {...SCROLL_KEYBOARD_PROPS}
      {...listProps}
    />
  );
}
