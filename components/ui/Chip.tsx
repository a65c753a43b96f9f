import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = TouchableProps & {
  label: string;
  isSelected?: boolean;
  /** Shown after the label. A count of 0 mutes the chip. */
  count?: number;
  trailingIcon?: IconName;
  pillStyle?: ViewStyle;
};

export function Chip({
  label,
  isSelected = false,
  count,
  trailingIcon,
  pillStyle,
  role,
  ...touchableProps
}: ChipProps) {
  const { colors } = useTheme();
  const isMuted = count === 0 && !isSelected;
  const secondaryColor = isSelected ? 'onAction' : 'textMuted';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'checkbox' || role === 'radio' ? isSelected : undefined}
      style={styles.target}
      {...touchableProps}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: colors.field, borderColor: colors.border },
          isMuted && styles.muted,
          isSelected && { backgroundColor: colors.action, borderColor: colors.action },
          pillStyle,
        ]}
      >
        <Text
          variant="control"
          color={isSelected || isMuted ? secondaryColor : 'text'}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="count" color={secondaryColor} style={styles.count}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} color={secondaryColor} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

/** Chips on one scrolling line, for suggestions that must not shift the layout as they change. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  pill: {
    minHeight: 36,
    marginVertical: SPACING.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: 18,
  },
  muted: { backgroundColor: 'transparent' },
  label: { flexShrink: 1 },
  count: { marginLeft: SPACING.xxs },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  line: { columnGap: 6 },
});
