import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';

import { useIsKeyboardVisible } from './useKeyboard';

/** The gap between bottom-anchored controls and the home indicator, window edge or keyboard. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useIsKeyboardVisible() ? SPACING.sm : Math.max(insets.bottom, SPACING.md);
}
