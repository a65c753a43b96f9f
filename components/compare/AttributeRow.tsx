import { StyleSheet, View } from 'react-native';

import { MetricBar } from '@/components/styles/MetricBar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { Style } from '@/content/types';
import { areColumnsDifferent, isUniqueValue } from '@/data/compare/columns';
import { useSettingsStore } from '@/hooks/useStores';
import { t } from '@/i18n';

import type { Attribute } from './attributes';
import { COLUMN_GAP, type ColumnLayout } from './useColumnLayout';

type AttributeCellProps = {
  attribute: Attribute;
  beerStyle: Style;
  lines: { value: string; isUnique: boolean }[];
  isStacked: boolean;
};

function AttributeCell({ attribute, beerStyle, lines, isStacked }: AttributeCellProps) {
  const { metric } = attribute;
  const spokenValues = lines.map(({ value, isUnique }) =>
    isUnique ? t('compare.uniqueValueLabel', { value }) : value,
  );

  return (
    <View
      accessible
      role="group"
      aria-label={t('compare.cellLabel', { name: beerStyle.name, values: spokenValues.join(', ') })}
      style={[styles.cell, !isStacked && styles.column]}
    >
      {isStacked && (
        <Text variant="label" familyId={beerStyle.familyId}>
          {beerStyle.name}
        </Text>
      )}
      {lines.map(({ value, isUnique }, index) => (
        <Text
          key={value}
          variant={isUnique || (metric && index === 0) ? 'metaStrong' : 'meta'}
          style={styles.value}
        >
          {value}
        </Text>
      ))}
      {metric && (
        <View style={styles.bar}>
          <MetricBar beerStyle={beerStyle} metric={metric} />
        </View>
      )}
    </View>
  );
}

type AttributeRowProps = {
  attribute: Attribute;
  beerStyles: readonly Style[];
  layout: ColumnLayout;
};

export function AttributeRow({ attribute, beerStyles, layout }: AttributeRowProps) {
  const tempUnit = useSettingsStore((state) => state.tempUnit);
  const columns = beerStyles.map((beerStyle) => attribute.getValues(beerStyle, tempUnit));
  const isDifferent = areColumnsDifferent(columns);

  return (
    <Card
      color={isDifferent ? 'highlight' : 'page'}
      testID={`compare-row-${attribute.id}`}
      style={[styles.row, { paddingHorizontal: layout.rowPadding }]}
    >
      <View style={styles.labels}>
        <Text variant="label" color="textMuted" headingLevel={2}>
          {attribute.label}
        </Text>
        {beerStyles.length > 1 && (
          <Text variant="label" color={isDifferent ? 'action' : 'textMuted'}>
            {t(isDifferent ? 'compare.differs' : 'compare.same')}
          </Text>
        )}
      </View>
      <View style={layout.isStacked ? styles.stack : styles.columns}>
        {beerStyles.map((beerStyle) => (
          <AttributeCell
            key={beerStyle.id}
            attribute={attribute}
            beerStyle={beerStyle}
            lines={attribute.getValues(beerStyle, tempUnit).map((value) => ({
              value,
              isUnique: attribute.isTagList === true && isUniqueValue(value, columns),
            }))}
            isStacked={layout.isStacked}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, marginBottom: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  stack: { gap: SPACING.md },
  column: { flex: 1 },
  // A wrapped value has tighter lines than the gap between values, so it reads as one item.
  cell: { gap: 6 },
  value: { lineHeight: 15 },
  // Keeps the bars of a row aligned when one cell's text wraps.
  bar: { marginTop: 'auto', paddingTop: SPACING.xxs, paddingRight: SPACING.xs },
});
