import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { FamilyId } from '@/content/families';
import { useTheme } from '@/hooks/useTheme';

type RowIcon = { name: IconName; tint: FamilyId | 'danger' };

function IconChip({ name, tint }: RowIcon) {
  const { colors, getFamilyColor } = useTheme();
  const backgroundColor = tint === 'danger' ? colors.danger : getFamilyColor(tint);
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <Icon name={name} size={18} color="onAction" />
    </View>
  );
}

type RowContentProps = {
  title: string;
  detail?: string;
  icon?: RowIcon;
  /** A value or control at the end of the row. It wraps below the title if both do not fit. */
  children?: ReactNode;
};

/** A static row of a `RowGroup`, and the label of an interactive one. */
export function RowContent({ title, detail, icon, children }: RowContentProps) {
  return (
    <View style={styles.content}>
      {icon && <IconChip {...icon} />}
      <View style={styles.body}>
        <View style={styles.text}>
          <Text color={icon?.tint === 'danger' ? 'danger' : 'text'}>{title}</Text>
          {detail !== undefined && (
            <Text variant="meta" color="textMuted">
              {detail}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

type ActionRowProps = Omit<RowContentProps, 'children'> & {
  value?: string;
  isBusy?: boolean;
  testID?: string;
  onPress(): void;
};

export function ActionRow({ value, isBusy, testID, onPress, ...contentProps }: ActionRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable aria-busy={isBusy} testID={testID} onPress={onPress} style={styles.actionRow}>
      <RowContent {...contentProps}>
        {value !== undefined && (
          <Text color="textMuted" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        )}
      </RowContent>
      {isBusy ? (
        <ActivityIndicator color={colors.action} aria-hidden />
      ) : (
        <Icon name="chevron-forward" size={18} color="outline" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { maxWidth: '100%' },
  value: { maxWidth: '100%' },
  actionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
