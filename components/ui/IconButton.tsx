import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/palette';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = TouchableProps & {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
};

export function IconButton({
  icon,
  label,
  color,
  size = 24,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
