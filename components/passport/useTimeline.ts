import { useLayoutEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';

type TimelineOptions = {
  durationMs: number;
  isPlaying: boolean;
  /** The time of the frame shown while not playing, and whenever motion is reduced. */
  staticFrameMs: number;
};

/** Returns the elapsed milliseconds of an animation, which its parts interpolate. */
export function useTimeline({
  durationMs,
  isPlaying,
  staticFrameMs,
}: TimelineOptions): SharedValue<number> {
  const isAnimated = !useIsMotionReduced() && isPlaying;
  const elapsedMs = useSharedValue(isAnimated ? 0 : staticFrameMs);

  useLayoutEffect(() => {
    if (!isAnimated) return;
    elapsedMs.set(0);
    elapsedMs.set(
      withTiming(durationMs, {
        duration: durationMs,
        easing: Easing.linear,
        // Reanimated reads the system setting only at launch; `isAnimated` follows it live.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => elapsedMs.set(staticFrameMs);
  }, [elapsedMs, isAnimated, durationMs, staticFrameMs]);

  return elapsedMs;
}
