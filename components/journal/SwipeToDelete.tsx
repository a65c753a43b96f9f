import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const ACTION_WIDTH = 88;

type SwipeToDeleteProps = {
  onDelete(): void;
  onSwipeChange(isSwiping: boolean): void;
  children: ReactNode;
};

/** A completed left swipe calls `onDelete` and closes again, so a recycled row is never left open. */
export function SwipeToDelete({ onDelete, onSwipeChange, children }: SwipeToDeleteProps) {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH * 0.6}
      overshootFriction={6}
      onSwipeableOpenStartDrag={() => onSwipeChange(true)}
      onSwipeableClose={() => onSwipeChange(false)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View style={styles.action}>
          <View style={[styles.surface, { backgroundColor: colors.danger }]}>
            <Icon name="trash-outline" size={26} color="onDanger" />
          </View>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, paddingLeft: SPACING.sm },
  surface: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
});
