import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { LiveText } from '@/components/ui/LiveText';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { StyleId } from '@/content/styleIds';
import type { Style } from '@/content/types';
import { getStyle } from '@/data/catalog';
import { useToggleCompare } from '@/hooks/useToggleCompare';
import { t } from '@/i18n';

import { AttributeRow } from './AttributeRow';
import { ATTRIBUTES } from './attributes';
import { ColumnNames, ColumnThumbnails } from './ColumnHeaders';
import { describeDifferences } from './describeDifferences';
import { useColumnLayout } from './useColumnLayout';

/** A single style is shown beside an empty slot. */
const MIN_COLUMN_COUNT = 2;
const NAMES_CHILD_INDEX = 1;

function NeighborSuggestions({ styleIds }: { styleIds: readonly StyleId[] }) {
  const toggleCompare = useToggleCompare();
  return (
    <Section title={t('compare.neighbors')}>
      <ChipGroup>
        {styleIds.map(getStyle).map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            aria-label={t('compare.add', { name })}
            trailingIcon="add"
            onPress={() => toggleCompare(id)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}

type CompareTableProps = { beerStyles: readonly Style[]; onAdd(): void };

export function CompareTable({ beerStyles, onAdd }: CompareTableProps) {
  const layout = useColumnLayout(Math.max(beerStyles.length, MIN_COLUMN_COUNT));
  const hasComparison = beerStyles.length >= MIN_COLUMN_COUNT;

  return (
    <ScrollContent
      stickyHeaderIndices={layout.isStacked ? undefined : [NAMES_CHILD_INDEX]}
      contentContainerStyle={[styles.content, { paddingHorizontal: layout.gutter }]}
      testID="compare-table"
    >
      <ColumnThumbnails beerStyles={beerStyles} layout={layout} onAdd={onAdd} />
      <ColumnNames beerStyles={beerStyles} layout={layout} />
      <View style={[styles.summary, { paddingHorizontal: layout.rowPadding }]}>
        {hasComparison ? (
          <LiveText variant="quote" testID="compare-summary">
            {describeDifferences(beerStyles)}
          </LiveText>
        ) : (
          <NeighborSuggestions styleIds={beerStyles.flatMap((style) => style.nearbyStyleIds)} />
        )}
      </View>
      {ATTRIBUTES.map((attribute) => (
        <AttributeRow
          key={attribute.id}
          attribute={attribute}
          beerStyles={beerStyles}
          layout={layout}
        />
      ))}
      {hasComparison && (
        <Text variant="meta" color="textMuted" centered style={styles.legend}>
          {t('compare.legend')}
        </Text>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: SPACING.lg },
  summary: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  legend: { marginTop: SPACING.sm },
});
