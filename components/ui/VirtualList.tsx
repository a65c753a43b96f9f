import { useScrollToTop } from 'expo-router';
import { useEffect, useRef } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { SPACING } from '@/constants/layout';

import { useBottomClearance } from './Screen';
import { SCROLL_KEYBOARD_PROPS } from './ScrollContent';

type VirtualListProps<Item> = FlatListProps<Item> & {
  /** The list scrolls to the top whenever this value changes. */
  scrollResetKey: string;
};

/** The virtualized body of a tab's `Screen`. */
export function VirtualList<Item>({ scrollResetKey, ...listProps }: VirtualListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  const paddingBottom = useBottomClearance();
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      initialNumToRender={7}
      // Small batches keep input responsive while the rows below the fold render.
      maxToRenderPerBatch={4}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      {...SCROLL_KEYBOARD_PROPS}
      {...listProps}
    />
  );
}
