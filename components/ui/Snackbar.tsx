import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useSpring } from '@/hooks/useSpring';
import { useSnackbarStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { LiveText } from './LiveText';
import { TextButton } from './TextButton';

/** The dark floating surface shared by the snackbar and the compare tray. */
export function FloatingBar({ children, testID }: { children: ReactNode; testID: string }) {
  const { colors } = useTheme();
  const translateY = useSpring(0, SPACING.lg);
  return (
    <Animated.View
      testID={testID}
      style={[
        styles.bar,
        {
          backgroundColor: colors.inverse,
          boxShadow: `0 4px 16px ${colors.shadow}`,
          transform: [{ translateY }],
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

export function Snackbar() {
  const message = useSnackbarStore((state) => state.message);
  const dismissMessage = useSnackbarStore((state) => state.dismissMessage);
  if (!message) return null;
  const { text, action } = message;

  return (
    <FloatingBar testID="snackbar">
      <LiveText variant="control" color="onInverse" style={styles.text}>
        {text}
      </LiveText>
      {action && (
        <TextButton
          label={action.label}
          color="inverseAction"
          onPress={() => {
            dismissMessage();
            action.onPress();
          }}
        />
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
});
