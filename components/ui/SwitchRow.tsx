import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useSpring } from '@/hooks/useSpring';
import { useTheme } from '@/hooks/useTheme';

import { Touchable, type TouchableProps } from './Touchable';

const THUMB_TRAVEL = 18;

type SwitchRowProps = Omit<TouchableProps, 'onPress' | 'children'> & {
  value: boolean;
  onChange(value: boolean): void;
  /** The visible label, which is also the accessible name. */
  children: ReactNode;
};

/** A label and a switch that form one control, so the whole row is the touch target. */
export function SwitchRow({ value, onChange, children, style, ...touchableProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const translateX = useSpring(value ? THUMB_TRAVEL : 0);

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
      {...touchableProps}
    >
      <View style={styles.label}>{children}</View>
      <View style={[styles.track, { backgroundColor: value ? colors.action : colors.outline }]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.onAction, transform: [{ translateX }] }]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flexGrow: 1, flexShrink: 1 },
  track: { width: 46, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill },
});
