import { useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useSpring } from '@/hooks/useSpring';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'action', foreground: 'onAction' },
  secondary: { background: 'actionTint', foreground: 'action' },
  danger: { background: 'danger', foreground: 'onDanger' },
  secondaryDanger: { background: 'card', foreground: 'danger' },
} as const;

export type ButtonProps = TouchableProps & {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
};

export function Button({ label, variant = 'primary', icon, ...touchableProps }: ButtonProps) {
  const { colors } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const scale = useSpring(isPressed ? 0.97 : 1);
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <Touchable
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...touchableProps}
    >
      <Animated.View
        style={[styles.surface, { backgroundColor: colors[background], transform: [{ scale }] }]}
      >
        {icon && <Icon name={icon} size={19} color={foreground} />}
        <Text variant="bodyStrong" color={foreground} centered style={styles.label}>
          {label}
        </Text>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1 },
});
