import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type TextButtonProps = TouchableProps & { label: string; color?: ColorName; icon?: IconName };

export function TextButton({
  label,
  color = 'action',
  icon,
  style,
  ...touchableProps
}: TextButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Text variant="metaStrong" color={color} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={15} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
