import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export type SliderProps = {
  label: string;
  scale: { min: number; max: number; step: number };
  value: number;
  valueText: string;
  onChange(value: number): void;
};

export function Slider({ label, scale, value, valueText, onChange }: SliderProps) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={scale.min}
      maximumValue={scale.max}
      step={scale.step}
      value={value}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.action}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.action}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TOUCH_SIZE } });
