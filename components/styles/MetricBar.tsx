import { StyleSheet, View } from 'react-native';

import { Bar } from '@/components/ui/Bar';
import { RADII } from '@/constants/layout';
import type { Style } from '@/content/types';
import { getSrmColor } from '@/data/beerColor';
import { getMetricRange, METRIC_SCALES, type Metric } from '@/data/styleMetrics';
import { useTheme } from '@/hooks/useTheme';

import { ColorSwatch } from './ColorSwatch';

/** Evenly spaced over the SRM scale. */
const SRM_SCALE_COLORS = [
  getSrmColor(1),
  getSrmColor(4),
  ...[7, 10, 13, 16, 19, 22, 25, 28, 31, 34, 37, 40].map(getSrmColor),
] as const;

/** Draws a style's range on the scale that all styles share. */
export function MetricBar({ beerStyle, metric }: { beerStyle: Style; metric: Metric }) {
  const { colors } = useTheme();
  const scale = METRIC_SCALES[metric];
  const range = getMetricRange(beerStyle, metric);
  const start = (range.min - scale.min) / (scale.max - scale.min);
  const end = (range.max - scale.min) / (scale.max - scale.min);
  if (metric !== 'srm') return <Bar start={start} end={end} />;

  return (
    <View>
      <ColorSwatch colors={SRM_SCALE_COLORS} />
      <View
        style={[
          styles.marker,
          { left: `${start * 100}%`, width: `${(end - start) * 100}%`, borderColor: colors.text },
        ]}
      >
        <View style={[styles.markerInset, { borderColor: colors.field }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    minWidth: 14,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
  },
  markerInset: { flex: 1, borderWidth: 1.5, borderRadius: RADII.pill },
});
