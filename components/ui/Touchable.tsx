import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { recordTap } from './repeatTap';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress(): void;
  /** Ignores the second tap of a double tap, even if the first one hit another control. */
  ignoresRepeatTap?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a minimum touch target with pressed and disabled feedback. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ignoresRepeatTap,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      onPress={(event) => {
        const { isRepeat } = recordTap(event);
        if (!(isRepeat && ignoresRepeatTap)) onPress();
      }}
      onKeyDown={(event) => {
        // Pressable handles the space key only for the button role.
        if (event.key !== ' ' || role === 'button' || pressableProps.disabled) return;
        event.preventDefault();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
