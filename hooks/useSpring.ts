import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

import { useIsMotionReduced } from './useIsMotionReduced';

/** Returns a value that starts at `initialValue` and springs to `targetValue`. */
export function useSpring(targetValue: number, initialValue = targetValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(targetValue);
      return;
    }
    const animation = Animated.spring(value, {
      toValue: targetValue,
      stiffness: 420,
      damping: 34,
      overshootClamping: true,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, isMotionReduced]);

  return value;
}
