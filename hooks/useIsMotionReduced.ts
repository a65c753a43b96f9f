import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** The system's "reduce motion" setting, with one subscription shared by all components. */
export const useIsMotionReduced = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => set(isEnabled));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isEnabled) => set(isEnabled));
  return false;
});
