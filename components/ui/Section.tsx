import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

type SectionProps = { title: string; hint?: string; children?: ReactNode };

/** A serif heading over a thin rule, followed by its content. */
export function Section({ title, hint, children }: SectionProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      <View style={[styles.heading, { borderBottomColor: `${colors.rule}80` }]}>
        <Text variant="cardTitle" color="action" headingLevel={2} style={styles.title}>
          {title}
        </Text>
        {hint !== undefined && (
          <Text variant="meta" color="textMuted">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
  },
  title: { flexShrink: 1 },
});
