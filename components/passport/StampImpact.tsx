import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { RADII } from '@/constants/layout';

type StampImpactProps = {
  elapsedMs: SharedValue<number>;
  /** The value of `elapsedMs` at which `children` hit the page. */
  impactMs: number;
  rippleColor: string;
  children: ReactNode;
};

/** Drops `children` onto the page: an accelerating fall, a short rebound and a ripple. */
export function StampImpact({ elapsedMs, impactMs, rippleColor, children }: StampImpactProps) {
  const fallStyle = useAnimatedStyle(() => {
    const offsetMs = elapsedMs.get() - impactMs;
    return {
      opacity: interpolate(offsetMs, [-260, -100], [0, 1], 'clamp'),
      transform: [
        {
          scale: interpolate(offsetMs, [-260, -110, 0, 90, 170], [2.3, 1.9, 0.9, 1.04, 1], 'clamp'),
        },
        { rotate: `${interpolate(offsetMs, [-260, 0], [-16, 0], 'clamp')}deg` },
      ],
    };
  });
  const rippleStyle = useAnimatedStyle(() => {
    const offsetMs = elapsedMs.get() - impactMs;
    return {
      opacity: interpolate(offsetMs, [-1, 0, 400], [0, 0.6, 0], 'clamp'),
      transform: [{ scale: interpolate(offsetMs, [0, 150, 400], [0.85, 1.2, 1.35], 'clamp') }],
    };
  });

  return (
    <View style={styles.container}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.ripple, { borderColor: rippleColor }, rippleStyle]}
      />
      <Animated.View style={fallStyle}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  ripple: { borderWidth: 2, borderRadius: RADII.pill },
});
