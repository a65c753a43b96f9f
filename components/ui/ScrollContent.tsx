import type { Ref } from 'react';
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/constants/layout';

import { useBottomClearance } from './Screen';

/** Shared by every scrolling list: taps work with the keyboard open, and a drag dismisses it. */
export const SCROLL_KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // On the web "on-drag" also fires for programmatic scrolling, which would blur a focused field.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;

type ScrollContentProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** The scrolling body of a `Screen`, with its gutters and bottom clearance. */
export function ScrollContent({ contentContainerStyle, ...scrollProps }: ScrollContentProps) {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      {...SCROLL_KEYBOARD_PROPS}
      contentContainerStyle={[styles.content, contentContainerStyle, { paddingBottom }]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
