import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

type BarProps = {
  /** Where the fill starts and ends, as fractions of the track. */
  start?: number;
  end: number;
  fillColor?: string;
};

/** A decorative track with a filled segment. Adjacent text carries its value. */
export function Bar({ start = 0, end, fillColor }: BarProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.track }]}>
      <View style={{ width: `${start * 100}%`, flexShrink: 1 }} />
      {end > start && (
        <View
          style={[
            styles.fill,
            { width: `${(end - start) * 100}%`, backgroundColor: fillColor ?? colors.action },
          ]}
        />
      )}
    </View>
  );
}

export function ProgressBar({ label, value, max }: { label: string; value: number; max: number }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
    >
      <Bar end={max === 0 ? 0 : value / max} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, flexDirection: 'row', borderRadius: RADII.pill },
  fill: { minWidth: 10, borderRadius: RADII.pill },
});
