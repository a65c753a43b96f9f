import { useRef } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { MAX_RATING, RATING_STEP } from '@/data/journal/types';
import { t } from '@/i18n';
import { formatRating } from '@/i18n/format';
import { playHaptic } from '@/services/device/haptics';

import { recordTap } from './repeatTap';
import { Stars } from './Stars';

const STAR_CELL_WIDTH = 52;
/** The left part of a star that selects a half. Under 50%, so a tap on its center is a whole star. */
const HALF_STAR_FRACTION = 0.42;
/** Movement beyond this distance is a scrub when horizontal and a scroll when vertical. */
const TOUCH_SLOP = 8;
const IS_ANDROID = Platform.OS === 'android';

const STEPS_BY_INPUT: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

type Gesture = {
  startX: number;
  startY: number;
  controlLeft: number;
  kind: 'tap' | 'scrub' | 'scroll';
};

function getRatingAtOffset(offsetX: number): number {
  const position = offsetX / STAR_CELL_WIDTH;
  const starIndex = Math.floor(position);
  return starIndex + (position - starIndex < HALF_STAR_FRACTION ? RATING_STEP : 1);
}

type StarInputProps = { rating: number | null; onChange(rating: number): void; testID: string };

export function StarInput({ rating, onChange, testID }: StarInputProps) {
  const gestureRef = useRef<Gesture>({ startX: 0, startY: 0, controlLeft: 0, kind: 'tap' });

  function changeRating(value: number) {
    const nextRating = Math.min(MAX_RATING, Math.max(RATING_STEP, value));
    if (nextRating === rating) return;
    playHaptic('selection');
    onChange(nextRating);
  }

  function stepRating(input: string) {
    changeRating((rating ?? 0) + (STEPS_BY_INPUT[input] ?? 0) * RATING_STEP);
  }

  function handleTouchStart({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent) {
    gestureRef.current = {
      startX: pageX,
      startY: pageY,
      controlLeft: pageX - locationX,
      kind: 'tap',
    };
  }

  function handleTouchMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const gesture = gestureRef.current;
    const distanceX = Math.abs(pageX - gesture.startX);
    const distanceY = Math.abs(pageY - gesture.startY);
    if (gesture.kind === 'tap' && Math.max(distanceX, distanceY) > TOUCH_SLOP) {
      gesture.kind = distanceX > distanceY ? 'scrub' : 'scroll';
    }
    if (gesture.kind === 'scrub') changeRating(getRatingAtOffset(pageX - gesture.controlLeft));
  }

  function handleTouchEnd(event: GestureResponderEvent) {
    const { kind, startX, controlLeft } = gestureRef.current;
    if (kind === 'tap' && !recordTap(event).isRepeat)
      changeRating(getRatingAtOffset(startX - controlLeft));
  }

  return (
    // Android's scroll view intercepts a touch that drifts vertically, unless `onResponderGrant`
    // returned true. This view takes over only a scrub, so a scroll can still start on the stars.
    <View
      onMoveShouldSetResponder={() => IS_ANDROID && gestureRef.current.kind === 'scrub'}
      onResponderGrant={() => true}
      onResponderMove={handleTouchMove}
      onResponderTerminationRequest={() => false}
      style={styles.container}
    >
      <View
        accessible
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label={t('common.rating.label')}
        aria-valuetext={formatRating(rating)}
        // ARIA requires a numeric value, but on phones it must be an integer.
        {...(Platform.OS === 'web' && {
          'aria-valuemin': 0,
          'aria-valuemax': MAX_RATING,
          'aria-valuenow': rating ?? 0,
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) => stepRating(event.nativeEvent.actionName)}
        onKeyDown={(event) => {
          if (!(event.key in STEPS_BY_INPUT)) return;
          event.preventDefault();
          stepRating(event.key);
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => IS_ANDROID || gestureRef.current.kind !== 'scrub'}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouchMove}
        onResponderRelease={handleTouchEnd}
        testID={testID}
        style={styles.control}
      >
        <Stars rating={rating ?? 0} size={48} cellWidth={STAR_CELL_WIDTH} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  // "box-only" makes this view the touch target, so `locationX` is relative to it.
  control: { pointerEvents: 'box-only', cursor: 'pointer' },
});
