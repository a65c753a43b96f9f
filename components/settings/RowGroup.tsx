import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

type RowGroupProps = { title?: string; footnote?: string; children: ReactNode };

/** Rows on one card, with a separator between each two. */
export function RowGroup({ title, footnote, children }: RowGroupProps) {
  const { colors } = useTheme();
  const separatorStyle = { borderTopWidth: 1, borderTopColor: colors.border };

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text variant="label" color="textMuted" headingLevel={2} style={styles.caption}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.map(
          children,
          (row, index) => row && <View style={index > 0 && separatorStyle}>{row}</View>,
        )}
      </Card>
      {footnote !== undefined && (
        <Text variant="meta" color="textMuted" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  caption: { paddingHorizontal: SPACING.md },
  card: { gap: 0, paddingVertical: 0 },
});
