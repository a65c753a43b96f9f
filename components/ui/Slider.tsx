import NativeSlider from '@react-native-community/slider';
import { Platform, StyleSheet, View } from 'react-native';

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

  function stepValue(actionName: string) {
    const nextValue = value + (actionName === 'increment' ? scale.step : -scale.step);
    if (nextValue >= scale.min && nextValue <= scale.max) onChange(nextValue);
  }

  const slider = (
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
  if (Platform.OS === 'android') return slider;

  // On iOS the library's view hides its UISlider from VoiceOver and drops `onAccessibilityAction`.
  // This view takes its label from the slider.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={(event) => stepValue(event.nativeEvent.actionName)}
      style={styles.container}
    >
      {slider}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
