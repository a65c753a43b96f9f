import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { areRangesEqual, filterStyles, isGroupActive, RANGE_PRESETS } from '@/data/styleFilters';
import { METRIC_SCALES, type Metric } from '@/data/styleMetrics';
import { useStyleListStore } from '@/hooks/useStores';
import { t } from '@/i18n';

import { describeFilterGroup } from './describeFilterGroup';
import { OptionChip, type FilterOptionsProps } from './FilterOptions';

export function RangeFilter({ metric, filters, context }: FilterOptionsProps & { metric: Metric }) {
  const updateFilters = useStyleListStore((state) => state.updateFilters);
  const scale = METRIC_SCALES[metric];
  const range = filters[metric];

  /** If `value` crosses the other bound, both bounds are set to `value`. */
  function changeBound(bound: 'min' | 'max', value: number) {
    const nextRange = {
      min: Math.min(range.min, value),
      max: Math.max(range.max, value),
      [bound]: value,
    };
    updateFilters({ [metric]: nextRange });
  }

  return (
    <Section
      title={t(`styles.filters.groups.${metric}`)}
      hint={
        isGroupActive(filters, metric)
          ? describeFilterGroup(filters, metric)
          : t('styles.filters.any')
      }
    >
      <View>
        <ChipGroup>
          {(['low', 'medium', 'high'] as const).map((presetName) => {
            const preset = RANGE_PRESETS[metric][presetName];
            const isSelected = areRangesEqual(range, preset);
            return (
              <OptionChip
                key={presetName}
                label={t(`styles.filters.presets.${metric}.${presetName}`)}
                count={filterStyles({ ...filters, [metric]: preset }, context).length}
                isSelected={isSelected}
                patch={{ [metric]: isSelected ? scale : preset }}
              />
            );
          })}
        </ChipGroup>
        {(['min', 'max'] as const).map((bound) => {
          const value = range[bound];
          const valueKey = value === scale.max ? 'openValue' : 'value';
          const valueText = t(`styles.metrics.${metric}.${valueKey}`, { value });
          return (
            <View key={bound} style={styles.sliderRow}>
              <Text
                variant="meta"
                color="textMuted"
                maxFontSizeMultiplier={1.3}
                style={styles.boundName}
              >
                {t(`styles.filters.bounds.${bound}`)}
              </Text>
              <Slider
                label={t(`styles.filters.boundLabels.${bound}`, {
                  unit: t(`styles.metrics.${metric}.unit`),
                })}
                scale={scale}
                value={value}
                valueText={valueText}
                onChange={(nextValue) => changeBound(bound, nextValue)}
              />
              <Text variant="metaStrong" maxFontSizeMultiplier={1.3} style={styles.value}>
                {valueText}
              </Text>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  boundName: { minWidth: 40 },
  value: { minWidth: 62, textAlign: 'right' },
});
