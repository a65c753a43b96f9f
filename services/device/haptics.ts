import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => selectionAsync(),
  lightImpact: () => impactAsync(ImpactFeedbackStyle.Light),
  heavyImpact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a haptic engine rejects, and the action itself has already succeeded.
  HAPTIC_EFFECTS[effect]().catch(() => {});
}
