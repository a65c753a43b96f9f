import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const TOUCH_SLOP = 12;
const DELETE_THRESHOLD = 64;

type SwipeToDeleteProps = { onDelete(): void; renderRow(isSwiping: boolean): ReactNode };

/**
 * A left swipe past the threshold calls `onDelete`, and the row always slides back. It uses one
 * gesture and one animated view, because ReanimatedSwipeable doubles the cost of mounting a row.
 */
export function SwipeToDelete({ onDelete, renderRow }: SwipeToDeleteProps) {
  const { colors } = useTheme();
  const [isSwiping, setIsSwiping] = useState(false);
  const translateX = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId('swipe-to-delete')
    .activeOffsetX(-TOUCH_SLOP)
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => translateX.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX < -DELETE_THRESHOLD) scheduleOnRN(onDelete);
      translateX.set(
        withTiming(0, undefined, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsSwiping, false);
        }),
      );
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View>
        {isSwiping && (
          <View style={[styles.action, { backgroundColor: colors.danger }]}>
            <Icon name="trash-outline" size={26} color="onDanger" />
          </View>
        )}
        <Animated.View style={rowStyle}>{renderRow(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    borderRadius: RADII.card,
  },
});
